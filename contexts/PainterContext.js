// Carries `paint(drawing)`, which resolves to a base64 PNG. QrPainter provides it.
import { requiredContext } from './requiredContext';

export const [PainterContext, usePainter] = requiredContext('painter');

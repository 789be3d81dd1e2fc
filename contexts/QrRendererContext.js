// Carries `renderPng(drawing)`, which resolves to a base64 PNG. QrRenderer provides it.
import { requiredContext } from './requiredContext';

export const [QrRendererContext, useQrRenderer] = requiredContext('QR renderer');

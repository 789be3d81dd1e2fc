// The system's share sheet. It resolves on cancel too, so nothing may say "shared".
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const CSV = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
const PNG = { mimeType: 'image/png', UTI: 'public.png' };

export const shareFile = (file) => shareAsync(file.uri, file.name.endsWith('.png') ? PNG : CSV);

export const shareText = (message) => Share.share({ message });

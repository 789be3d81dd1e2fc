import ImageViewer from '../../../screens/ImageViewer';

export default function ScanPhoto() {
  return <ImageViewer of="scan" />;
}

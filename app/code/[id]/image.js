import ImageViewer from '../../../screens/ImageViewer';

export default function CodeImage() {
  return <ImageViewer of="code" />;
}

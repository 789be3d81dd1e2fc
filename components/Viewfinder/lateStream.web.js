// expo-camera never stops a stream that opens after its view has gone, which leaves the webcam on.
import { bestEffort } from '../../utils/bestEffort';

/** Watches the next stream to be asked for. Returns how to stop it, whenever it opens. */
export function watchNextStream() {
  const { mediaDevices } = navigator;
  const { getUserMedia } = mediaDevices;
  let opening = null;
  mediaDevices.getUserMedia = (constraints) => {
    mediaDevices.getUserMedia = getUserMedia;
    opening = mediaDevices.getUserMedia(constraints);
    return opening;
  };
  return () =>
    void bestEffort('release', async () =>
      (await opening).getTracks().forEach((track) => track.stop()),
    );
}

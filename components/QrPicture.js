// A QR code with its quiet zone, in its own colours whatever the theme.
import { memo } from 'react';
import QRCode from 'react-native-qrcode-svg';

import { QR_IMAGE } from '../constants/limits';

function QrPicture({ drawing: { payload, ecLevel, fgColor, bgColor, modules }, size, svgRef }) {
  return (
    <QRCode
      value={payload}
      ecl={ecLevel}
      color={fgColor}
      backgroundColor={bgColor}
      size={size}
      // The library takes the quiet zone in drawing units, not in modules.
      quietZone={(QR_IMAGE.quietModules * size) / modules}
      getRef={svgRef}
    />
  );
}

export default memo(QrPicture);

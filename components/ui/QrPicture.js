// A QR code with its quiet zone, in its own colours whatever the theme.
import { memo } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { QR_IMAGE } from '../../constants/limits';
import { t } from '../../locales';

function QrPicture({ drawing: { payload, ecLevel, fgColor, bgColor, modules }, size, svgRef }) {
  return (
    <View role="img" accessible aria-label={t('create.preview')} style={{ alignSelf: 'center' }}>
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
    </View>
  );
}

export default memo(QrPicture);

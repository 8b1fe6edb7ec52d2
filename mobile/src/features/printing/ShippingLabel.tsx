import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View, type TextStyle, type ViewStyle } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { PRINT_COLORS } from '@/theme/colors';
import type { LabelContent } from './labelContent';

// Sizes below are dots on 58 mm paper, and scale with the label's width.
const DESIGN_WIDTH = 384;
// An order id makes a QR code of 29 modules, so each module is 5 whole dots.
const QR_CODE_SIZE = 145;
const MAX_NUMBER_FONT_SIZE = 60;
// The font size at which a one-character order number would fill the space beside the QR code.
const NUMBER_FIT_FACTOR = 300;
const LINE_HEIGHT_FACTOR = 1.45;

const ROW_STYLE: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'space-between',
};
// The regular weight's strokes are one dot wide, and break up on thermal paper.
const MEDIUM_STYLE: TextStyle = { fontFamily: 'IBMPlexSansArabic_500Medium' };

/** Black on white at a fixed size, whatever the phone's theme, font scale and direction. */
export function ShippingLabel({
  content,
  width,
}: {
  content: LabelContent;
  width: number;
}): ReactNode {
  const { t } = useTranslation();
  const scale = width / DESIGN_WIDTH;
  const recipientStyle: TextStyle = { textAlign: content.language === 'ar' ? 'right' : 'left' };
  const numberFontSize = Math.min(MAX_NUMBER_FONT_SIZE, NUMBER_FIT_FACTOR / content.number.length);
  const ruleWidth = Math.round(3 * scale);

  function renderText(text: string, fontSize: number, style?: TextStyle): ReactNode {
    const baseStyle: TextStyle = {
      color: PRINT_COLORS.ink,
      fontFamily: 'IBMPlexSansArabic_700Bold',
      fontSize: fontSize * scale,
      lineHeight: Math.round(fontSize * scale * LINE_HEIGHT_FACTOR),
      textAlign: 'left',
    };
    return (
      <Text allowFontScaling={false} style={[baseStyle, style]}>
        {text}
      </Text>
    );
  }

  return (
    <View
      style={{
        width,
        direction: 'ltr',
        gap: 10 * scale,
        padding: 14 * scale,
        backgroundColor: PRINT_COLORS.paper,
      }}
    >
      <View style={ROW_STYLE}>
        {renderText(content.businessName, 22, { flex: 1, paddingRight: 12 * scale })}
        {renderText(t('common.appName', { lng: 'ar' }), 22, MEDIUM_STYLE)}
      </View>
      <View
        style={[
          ROW_STYLE,
          {
            paddingVertical: 20 * scale,
            borderTopWidth: ruleWidth,
            borderBottomWidth: ruleWidth,
            borderColor: PRINT_COLORS.ink,
          },
        ]}
      >
        <View style={{ flex: 1 }}>
          {renderText(content.number, numberFontSize)}
          {renderText(content.vehicle, 22)}
          {renderText(content.createdAt, 19, MEDIUM_STYLE)}
        </View>
        <QRCode value={content.orderId} size={QR_CODE_SIZE * scale} />
      </View>
      <View>
        {renderText(content.customerName, 30, recipientStyle)}
        {renderText(content.phone, 26, recipientStyle)}
        {renderText(content.area, 24, recipientStyle)}
        {renderText(content.addressLines.join('\n'), 23, { ...recipientStyle, ...MEDIUM_STYLE })}
      </View>
      <View
        style={[
          ROW_STYLE,
          {
            flexWrap: 'wrap',
            padding: 10 * scale,
            borderWidth: ruleWidth,
            borderColor: PRINT_COLORS.ink,
          },
        ]}
      >
        {renderText(t('printing.labelCod'), 20)}
        {renderText(content.cod, 28)}
      </View>
    </View>
  );
}

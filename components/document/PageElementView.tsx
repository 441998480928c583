import { memo, type ReactElement } from 'react';
import { Image, Text, type TextStyle, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { DOCUMENT_FONT_FAMILIES } from '@/constants/designTokens';
import { useDependencies } from '@/contexts/DependenciesContext';
import { BORDER_WIDTH, type PageElement, type RectangleElement, type TextElement } from '@/documents/page';

/** Widens a line's box away from its anchor, so that a slightly wider native rendering is not clipped. */
const TEXT_WIDTH_TOLERANCE = 24;

type PageElementViewProps = PageElement & { onImageSettled?: () => void };

/** The element's fields are the props, so `memo` skips every element and group that an edit left unchanged. */
export const PageElementView = memo(function ElementView({
  onImageSettled,
  ...element
}: PageElementViewProps): ReactElement {
  const { fileStore } = useDependencies();
  const boxStyle = {
    position: 'absolute',
    left: element.x,
    top: element.y,
    width: element.width,
    height: element.height,
  } as const;

  switch (element.type) {
    case 'group':
      return (
        <>
          {element.elements.map((child, index) => (
            <PageElementView
              key={index}
              {...child}
              x={element.x + child.x}
              y={element.y + child.y}
              onImageSettled={onImageSettled}
            />
          ))}
        </>
      );
    case 'text':
      return (
        <Text allowFontScaling={false} numberOfLines={1} ellipsizeMode="clip" style={[boxStyle, getTextStyle(element)]}>
          {element.text}
        </Text>
      );
    case 'rectangle':
      return <View style={[boxStyle, getRectangleStyle(element)]} />;
    case 'image':
      return (
        <Image
          source={{ uri: fileStore.getDocumentUri(element.fileUri) }}
          resizeMode="contain"
          fadeDuration={0}
          onLoadEnd={onImageSettled}
          style={[boxStyle, { opacity: element.opacity }]}
        />
      );
    case 'path':
      return (
        <Svg style={boxStyle}>
          <Path d={element.pathData} fill={element.fillColor} />
        </Svg>
      );
  }
});

function getTextStyle({ x, width, height, style, alignment, isRightToLeft }: TextElement): TextStyle {
  return {
    left: x - TEXT_WIDTH_TOLERANCE * { left: 0, center: 0.5, right: 1 }[alignment],
    width: width + TEXT_WIDTH_TOLERANCE,
    color: style.color,
    fontFamily: DOCUMENT_FONT_FAMILIES[style.fontWeight],
    fontSize: style.fontSize,
    includeFontPadding: false,
    letterSpacing: style.letterSpacing,
    lineHeight: height,
    textAlign: alignment,
    writingDirection: isRightToLeft ? 'rtl' : 'ltr',
  };
}

function getRectangleStyle({ fillColor, borderColor, cornerRadius }: RectangleElement): ViewStyle {
  return {
    backgroundColor: fillColor,
    borderColor,
    borderWidth: borderColor ? BORDER_WIDTH : 0,
    borderRadius: cornerRadius,
  };
}

import { type ReactElement, useImperativeHandle, useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import { LIGHT_COLORS } from '@/constants/designTokens';
import type { SignaturePadProps } from '@/device/DeviceComponents';

/** Hides the library's frame and buttons. It is a constant because a change reloads the pad. */
const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: none; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

export function CanvasSignaturePad({ ref, onSigned, onEmpty }: SignaturePadProps): ReactElement {
  const canvasRef = useRef<SignatureViewRef>(null);

  useImperativeHandle(ref, () => ({
    undoStroke: () => canvasRef.current?.undo(),
    clearStrokes: () => canvasRef.current?.clearSignature(),
    submitSignature: () => canvasRef.current?.readSignature(),
  }));

  return (
    <SignatureCanvas
      ref={canvasRef}
      onOK={onSigned}
      onEmpty={onEmpty}
      imageType="image/png"
      trimWhitespace
      penColor={LIGHT_COLORS.ink}
      minWidth={1.2}
      maxWidth={3}
      webStyle={WEB_STYLE}
    />
  );
}

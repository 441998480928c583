import { type ReactElement, useEffect, useImperativeHandle, useRef } from 'react';
import SignaturePad from 'signature_pad';

import type { SignaturePadProps } from '@/device/DeviceComponents';

const TRIM_MARGIN = 4;

export function BrowserSignaturePad({ ref, onSigned, onEmpty }: SignaturePadProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const padRef = useRef<SignaturePad>(null);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (canvas) {
      Object.assign(canvas, { width: canvas.offsetWidth, height: canvas.offsetHeight });
      padRef.current = new SignaturePad(canvas, { minWidth: 1.2, maxWidth: 3 });
    }
    return () => padRef.current?.off();
  }, []);

  useImperativeHandle(ref, () => ({
    undoStroke: () => padRef.current?.fromData(padRef.current.toData().slice(0, -1)),
    clearStrokes: () => padRef.current?.clear(),
    submitSignature() {
      const points = padRef.current?.toData().flatMap((stroke) => stroke.points) ?? [];
      return canvasRef.current && points.length > 0 ? onSigned(cropToPoints(canvasRef.current, points)) : onEmpty();
    },
  }));

  return <canvas ref={canvasRef} style={{ position: 'absolute', width: '100%', height: '100%' }} />;
}

function cropToPoints(canvas: HTMLCanvasElement, points: { x: number; y: number }[]): string {
  const left = Math.min(...points.map(({ x }) => x)) - TRIM_MARGIN;
  const top = Math.min(...points.map(({ y }) => y)) - TRIM_MARGIN;
  const width = Math.max(...points.map(({ x }) => x)) + TRIM_MARGIN - left;
  const height = Math.max(...points.map(({ y }) => y)) + TRIM_MARGIN - top;

  const croppedCanvas = Object.assign(document.createElement('canvas'), { width, height });
  croppedCanvas.getContext('2d')?.drawImage(canvas, -left, -top);
  return croppedCanvas.toDataURL('image/png');
}

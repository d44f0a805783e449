import { addFileUri } from './files';

const CANVAS_STYLE = { width: '100%', height: '100%', touchAction: 'none' };

const initializeCanvas = canvas => {
  if (canvas) {
    Object.assign(canvas, { width: canvas.clientWidth, height: canvas.clientHeight });
    const context = Object.assign(canvas.getContext('2d'), {
      fillStyle: 'white',
      lineWidth: 2.5,
      lineCap: 'round',
    });
    context.fillRect(0, 0, canvas.width, canvas.height);
  }
};

const extendStroke = ({ buttons, currentTarget, nativeEvent }) => {
  if (buttons) {
    const context = currentTarget.getContext('2d');
    context.lineTo(nativeEvent.offsetX, nativeEvent.offsetY);
    context.stroke();
  }
};

const SignaturePad = ({ onStrokeStart, onChange }) => {
  const startStroke = ({ currentTarget, pointerId }) => {
    currentTarget.setPointerCapture(pointerId);
    currentTarget.getContext('2d').beginPath();
    onStrokeStart?.();
  };

  const endStroke = ({ currentTarget }) =>
    currentTarget.toBlob(blob =>
      onChange(addFileUri(new File([blob], 'signature.png', { type: blob.type }))),
    );

  return (
    <canvas
      ref={initializeCanvas}
      data-testid="signature-pad"
      style={CANVAS_STYLE}
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onPointerUp={endStroke}
    />
  );
};

export default SignaturePad;

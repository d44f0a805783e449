import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import { useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';
import { useTheme } from '../../theme';

const FILE_NAME = 'signature.png';
const CANVAS_CSS = `
  body, html, .m-signature-pad { width: 100%; height: 100%; margin: 0; border: none; box-shadow: none; }
  .m-signature-pad--body { border: none; }
  .m-signature-pad--footer { display: none; }
`;

/** Fills its parent and calls `onChange({uri, name, type})` after each stroke. A new `key` clears it. */
const SignaturePad = ({ onStrokeStart, onChange }) => {
  const { colors } = useTheme();
  const canvasRef = useRef(null);

  const saveImage = async dataUrl => {
    const path = `${CachesDirectoryPath}/${FILE_NAME}`;
    await writeFile(path, dataUrl.split(',')[1], 'base64');
    onChange({ uri: `file://${path}`, name: FILE_NAME, type: 'image/png' });
  };

  return (
    <SignatureCanvas
      ref={canvasRef}
      penColor={colors.ink}
      backgroundColor={colors.paper}
      webStyle={CANVAS_CSS}
      onBegin={onStrokeStart}
      onEnd={() => canvasRef.current.readSignature()}
      onOK={saveImage}
    />
  );
};

export default SignaturePad;

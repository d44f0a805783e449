import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { fonts, useTheme } from '../../../theme';
import { getRingRadius } from '../shotScoring';

const RINGS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const NUMBERED_RINGS = RINGS.slice(0, -1);
const MIN_NUMBERED_RING_WIDTH = 16;
const NUMBER_FONT_SIZE = 11;
const ORIGIN = { x: 0, y: 0 };

/**
 * A target with its shots, at `scale` points per millimetre around the position `center`. Holes are
 * to scale unless `holeRadius` is given in points. `maxBlackRadius` crops the black aiming mark.
 */
const TargetFace = ({
  face,
  width,
  height,
  scale,
  center = ORIGIN,
  shots,
  activeShot,
  holeRadius = (face.calibreMm / 2) * scale,
  holeOpacity = 1,
  maxBlackRadius = Infinity,
  hasRingNumbers,
}) => {
  const { colors } = useTheme();
  const blackRadius = Math.min((face.blackDiameterMm / 2) * scale, maxBlackRadius);
  const ringWidth = face.ringWidthMm * scale;
  const getLineColor = radius => (radius < blackRadius ? colors.targetCard : colors.ink);

  const renderRing = ring => {
    const radius = getRingRadius(face, ring) * scale;
    return (
      <Circle key={ring} r={radius} fill="none" stroke={getLineColor(radius)} strokeOpacity={0.5} />
    );
  };

  const renderRingNumber = ring => {
    const radius = getRingRadius(face, ring) * scale - ringWidth / 2;
    return [-radius, radius].map(x => (
      <SvgText
        key={x}
        x={x}
        y={NUMBER_FONT_SIZE / 3}
        textAnchor="middle"
        fontFamily={fonts.semibold}
        fontSize={NUMBER_FONT_SIZE}
        fill={getLineColor(radius)}
      >
        {ring}
      </SvgText>
    ));
  };

  const renderHole = (shot, key, opacity) => (
    <Circle
      key={key}
      cx={shot.x * scale}
      cy={-shot.y * scale}
      r={holeRadius}
      fill={colors.accent}
      fillOpacity={opacity}
      stroke={opacity < 0.5 ? colors.accentDark : colors.ink}
      strokeWidth={0.8}
    />
  );

  return (
    <Svg width={width} height={height}>
      <Rect width={width} height={height} fill={colors.targetCard} />
      <G transform={`translate(${width / 2 - center.x * scale} ${height / 2 + center.y * scale})`}>
        <Circle r={blackRadius} fill={colors.ink} />
        {RINGS.map(renderRing)}
        {hasRingNumbers &&
          ringWidth >= MIN_NUMBERED_RING_WIDTH &&
          NUMBERED_RINGS.flatMap(renderRingNumber)}
        {shots.map((shot, index) => renderHole(shot, index, holeOpacity))}
        {activeShot && renderHole(activeShot, 'active', 0.85)}
        {activeShot && (
          <Path
            d={`M${activeShot.x * scale} ${-activeShot.y * scale} m-6 0 h12 m-6 -6 v12`}
            stroke={colors.ink}
            strokeWidth={1.5}
          />
        )}
      </G>
    </Svg>
  );
};

export default TargetFace;

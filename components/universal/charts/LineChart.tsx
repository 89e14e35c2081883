import { useId } from 'react';
import { ClipPath, Defs, G, Line, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';
import { ChartFrame, ChartLabel } from './ChartFrame';

interface Props {
  label: string;
  points: { x: number; y: number }[];
  /** What lies above it is drawn in the warning tone. */
  threshold?: { y: number; label: string };
  formatX(x: number): string;
}

const HEIGHT = 168;
const [LEFT, TOP, BOTTOM] = [28, 10, HEIGHT - 22];

export function LineChart({ label, points, threshold, formatX }: Props) {
  const palette = usePalette();
  const clip = useId().replace(/\W/g, '');
  const [firstX = 0, lastX = 0] = [points[0]?.x, points.at(-1)?.x];
  const highest = Math.max(threshold?.y ?? 1, ...points.map(({ y }) => y)) * 1.1;
  const step = [5, 10, 20, 50].find((each) => highest / each <= 4) ?? 100;
  const gridLines = Array.from(
    { length: Math.ceil(highest / step) + 1 },
    (_, index) => index * step,
  );
  const toY = (y: number) => BOTTOM - ((BOTTOM - TOP) * y) / (gridLines.at(-1) ?? 1);

  return (
    <ChartFrame label={label} height={HEIGHT}>
      {(width) => {
        const toX = (x: number) =>
          LEFT + ((width - LEFT - 2) * (x - firstX)) / (lastX - firstX || 1);
        const line = `M${points.map(({ x, y }) => `${toX(x).toFixed(1)} ${toY(y).toFixed(1)}`).join('L')}`;
        const curve = (color: string, fillOpacity: number) => (
          <>
            <Path d={`${line}V${BOTTOM}H${LEFT}Z`} fill={color} fillOpacity={fillOpacity} />
            <Path d={line} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
          </>
        );
        const across = (y: number) => ({ x1: LEFT, x2: width, y1: toY(y), y2: toY(y) });
        return (
          <>
            {gridLines.map((y) => (
              <G key={y}>
                <Line {...across(y)} stroke={palette.border} />
                <ChartLabel x={LEFT - 6} y={toY(y) + 4} textAnchor="end">{`${y}`}</ChartLabel>
              </G>
            ))}
            {curve(palette.info, 0.08)}
            {threshold && (
              <>
                <Defs>
                  <ClipPath id={clip}>
                    <Rect width={width} height={toY(threshold.y)} />
                  </ClipPath>
                </Defs>
                <G clipPath={`url(#${clip})`}>{curve(palette.moderate, 0.25)}</G>
                <Line {...across(threshold.y)} stroke={palette.foreground} strokeDasharray="5 4" />
                <ChartLabel x={LEFT + 4} y={toY(threshold.y) + 14} fill={palette.foreground}>
                  {threshold.label}
                </ChartLabel>
              </>
            )}
            <ChartLabel x={LEFT} y={HEIGHT - 4}>
              {formatX(firstX)}
            </ChartLabel>
            <ChartLabel x={width} y={HEIGHT - 4} textAnchor="end">
              {formatX(lastX)}
            </ChartLabel>
          </>
        );
      }}
    </ChartFrame>
  );
}

import { G, Rect } from 'react-native-svg';
import { usePalette } from '@/hooks/usePalette';
import { FONTS, type Tone } from '@/lib/design/tokens';
import { ChartFrame, ChartLabel } from './ChartFrame';

export interface Bar {
  value: number;
  /** Two short lines under the bar. */
  name: [string, string];
  /** A second figure, in a row under the names. */
  figure: { text: string; tone: Tone };
}

const [TOP, BOTTOM, HEIGHT] = [16, 92, 146];

export function BarChart({ label, bars }: { label: string; bars: Bar[] }) {
  const palette = usePalette();
  const highest = Math.max(...bars.map(({ value }) => value)) || 1;
  return (
    <ChartFrame label={label} height={HEIGHT}>
      {(width) =>
        bars.map(({ value, name, figure }, index) => {
          const slot = width / bars.length;
          const centred = { x: slot * (index + 0.5), textAnchor: 'middle' } as const;
          const height = Math.max(2, ((BOTTOM - TOP) * value) / highest);
          const fill = value > 0 ? palette.info : palette.border;
          return (
            <G key={index}>
              <Rect
                x={slot * (index + 0.2)}
                y={BOTTOM - height}
                width={slot * 0.6}
                height={height}
                rx={3}
                fill={fill}
              />
              {value > 0 && (
                <ChartLabel {...centred} y={BOTTOM - height - 4} fill={palette.foreground}>
                  {value.toFixed(value < 10 ? 1 : 0)}
                </ChartLabel>
              )}
              {name.map((line, row) => (
                <ChartLabel key={row} {...centred} y={BOTTOM + 15 + row * 13}>
                  {line}
                </ChartLabel>
              ))}
              <ChartLabel
                {...centred}
                y={HEIGHT - 3}
                fontSize={13}
                fontFamily={FONTS[700]}
                fill={palette[figure.tone]}
              >
                {figure.text}
              </ChartLabel>
            </G>
          );
        })
      }
    </ChartFrame>
  );
}

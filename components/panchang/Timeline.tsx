import type { ReactElement, ReactNode } from 'react';
import { type TextProps, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text, type Tone } from '@/components/ui/Text';
import type { Day } from '@/lib/engine';
import { ELEMENT_KINDS } from '@/lib/i18n';
import { holds, wholeDayOf } from '@/lib/rules';
import { useClock } from '@/lib/store/clock';
import { useWords } from '@/lib/store/words';
import { classNames } from '@/lib/theme/class-names';
import { type Box, lanesOf, type Mark, spokenTimeline, type Tick, xAt } from './timeline-lanes';

const WIDEST_PAGE = 640;
/** The page's margins, the card's border and the drawing's padding, on both sides. */
const AROUND_DRAWING = 2 * (16 + 1 + 12);
const NAME_COLUMN = 58;

/** These words belong to the drawing, so they keep their size. The rows beneath repeat them, and do grow. */
function Label({ className, ...props }: TextProps & { tone?: Tone; strong?: boolean }): ReactElement {
  return <Text allowFontScaling={false} className={classNames('text-[11px] leading-[16px]', className)} {...props} />;
}

function Lane({ name, height, children }: { name: string; height: number; children: ReactNode }): ReactElement {
  return (
    <View className="flex-row items-center">
      <Label tone="quiet" style={{ width: NAME_COLUMN }}>
        {name}
      </Label>
      <View className="flex-1" style={{ height }}>
        {children}
      </View>
    </View>
  );
}

function HourTick({ x, label }: Tick): ReactElement {
  return (
    <>
      {label && (
        <Label tone="quiet" className="absolute -ml-6 w-12 text-center" style={{ left: `${x}%` }}>
          {label}
        </Label>
      )}
      <View className="absolute bottom-0 h-1 w-px bg-outline" style={{ left: `${x}%` }} />
    </>
  );
}

function Crossing({ x, isRise, time, side }: Mark): ReactElement {
  return (
    <View
      className={classNames(
        'absolute inset-y-0 items-center',
        side === 'left' ? '-mr-[7px] flex-row-reverse' : '-ml-[7px] flex-row',
      )}
      style={side === 'left' ? { right: `${100 - x}%` } : { left: `${x}%` }}
    >
      <Icon name={isRise ? 'arrow-up' : 'arrow-down'} color="brand" size={14} />
      {side && <Label>{time}</Label>}
    </View>
  );
}

function ElementBox({ left, width, name, end }: Box): ReactElement {
  return (
    <View
      className="absolute inset-y-0 justify-center rounded border border-outline"
      style={{ left: `${left}%`, width: `${width}%` }}
    >
      {name && (
        <Label strong className="text-center">
          {name}
        </Label>
      )}
      {end && (
        <Label tone="quiet" className="pr-1 pt-0 text-right">
          {end}
        </Label>
      )}
    </View>
  );
}

/** This is the only part that each minute redraws. */
function NowLine({ day }: { day: Day }): ReactElement | null {
  const t = useWords();
  const now = useClock((clock) => (holds(wholeDayOf(day), clock.now) ? clock.now : null));
  if (now === null) return null;
  return (
    <View className="absolute -bottom-4 -top-1 -ml-4 w-8 items-center" style={{ left: `${xAt(day, now)}%` }}>
      <View className="w-0.5 flex-1 bg-saffron opacity-60" />
      <Label strong tone="active" className="pt-0">
        {t.panchang.timeline.now}
      </Label>
    </View>
  );
}

export function Timeline({ day, moonset }: { day: Day; moonset: number | null }): ReactElement {
  const t = useWords();
  const { timeline } = t.panchang;
  const { left, right } = useSafeAreaInsets();
  // Known before layout, so that the first frame is the last.
  const trackWidth = Math.min(useWindowDimensions().width - left - right, WIDEST_PAGE) - AROUND_DRAWING - NAME_COLUMN;
  const { ticks, marks, boxes } = lanesOf(t, day, moonset, trackWidth);
  return (
    <Card title={timeline.title}>
      <View accessible role="img" aria-label={spokenTimeline(t, day, moonset)} className="mx-3 mb-5 mt-2 gap-1">
        <View className="absolute bottom-0 right-0 top-6" style={{ left: NAME_COLUMN }}>
          <View
            className="absolute inset-y-0 right-0 rounded bg-brand-fill"
            style={{ left: `${xAt(day, day.sunset)}%` }}
          />
          <NowLine day={day} />
        </View>
        <View className="h-5" style={{ marginLeft: NAME_COLUMN }}>
          {ticks.map((tick) => (
            <HourTick key={tick.x} {...tick} />
          ))}
        </View>
        {(['sun', 'moon'] as const).map((body) => (
          <Lane key={body} name={timeline[body]} height={20}>
            {marks[body].map((mark) => (
              <Crossing key={mark.x} {...mark} />
            ))}
          </Lane>
        ))}
        {ELEMENT_KINDS.map((kind) => (
          <Lane key={kind} name={t.panchang[kind]} height={38}>
            {boxes[kind].map((box) => (
              <ElementBox key={box.left} {...box} />
            ))}
          </Lane>
        ))}
      </View>
    </Card>
  );
}

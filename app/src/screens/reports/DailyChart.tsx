import { decimalsOf, type Report } from '@repair-shop/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import Text from '../../components/Text';
import { t } from '../../i18n';
import { colors } from '../../theme';

const AXIS_WIDTH = 48;
const STEPS = 4;
const STEP_HEIGHT = 36;

/** Profit by day, left to right in both languages. */
export default function DailyChart({ days, currency }: { days: Report['days']; currency: string }): ReactElement {
  const [width, setWidth] = useState(0);
  const values = days.map(({ profitCents }) => profitCents / 10 ** decimalsOf(currency));
  const rough = Math.max(STEPS, ...values.map(Math.abs)) / STEPS;
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = Math.ceil(rough / magnitude) * magnitude;
  const [above, below] = [
    Math.max(1, Math.ceil(Math.max(...values) / step)),
    Math.max(0, Math.ceil(-Math.min(...values) / step)),
  ];
  const slot = (width - AXIS_WIDTH - 8) / days.length;
  const axisText = { color: colors.muted, fontSize: 11 };
  return (
    <View
      role="img"
      aria-label={t('profitByDay')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ direction: 'ltr' }}
      {...{ dir: 'ltr', inert: true }}
    >
      {width > 0 && (
        <BarChart
          data={values.map((value) => ({ value, frontColor: value < 0 ? colors.danger : colors.primary }))}
          width={width - AXIS_WIDTH - 8}
          barWidth={slot * 0.7}
          spacing={slot * 0.3}
          initialSpacing={0}
          endSpacing={0}
          disableScroll
          disablePress
          stepValue={step}
          stepHeight={STEP_HEIGHT}
          noOfSections={above}
          maxValue={above * step}
          noOfSectionsBelowXAxis={below}
          negativeStepValue={step}
          negativeStepHeight={STEP_HEIGHT}
          mostNegativeValue={-below * step}
          yAxisLabelWidth={AXIS_WIDTH}
          yAxisTextStyle={axisText}
          formatYLabel={(label) => String(Number(label))}
          yAxisThickness={0}
          xAxisColor={colors.edge}
          rulesColor={colors.line}
          xAxisLabelsHeight={0}
        />
      )}
      <View className="flex-row justify-between ps-12">
        {[1, 8, 16, 23, days.length].map((day) => (
          <Text key={day} size="caption" tone="muted">
            {day}
          </Text>
        ))}
      </View>
    </View>
  );
}

import type { ChartProps } from '@drying/mobile/src/platform/views';
import { LineChart } from 'echarts/charts';
import {
  GridComponent,
  LegendComponent,
  MarkAreaComponent,
  MarkLineComponent,
  TooltipComponent,
} from 'echarts/components';
import { init, use as registerExtensions } from 'echarts/core';
import { SVGRenderer } from 'echarts/renderers';
import { useEffect, useRef, type ReactElement } from 'react';

registerExtensions([
  SVGRenderer,
  LineChart,
  GridComponent,
  LegendComponent,
  MarkAreaComponent,
  MarkLineComponent,
  TooltipComponent,
]);

export function Chart({ option, width, height }: ChartProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const chart = init(containerRef.current, null, { renderer: 'svg', width, height });
    chart.setOption({ ...option, animation: false });
    return () => chart.dispose();
  }, [option, width, height]);
  return <div ref={containerRef} style={{ width, height }} />;
}

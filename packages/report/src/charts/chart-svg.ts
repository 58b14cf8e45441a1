import { init, use as registerExtension } from 'echarts/core';
// Each module registers itself. Metro would bundle every chart type from "echarts/charts".
import 'echarts/lib/chart/line';
import 'echarts/lib/component/grid';
import 'echarts/lib/component/markArea';
import 'echarts/lib/component/markLine';
import { SVGRenderer } from 'echarts/renderers';
import { createChartOption, type ChartTheme } from './chart-option';
import type { LineChart } from './line-chart';

registerExtension(SVGRenderer);

/** The result has a view box, so CSS can scale it. */
export function renderChartSvg(
  chart: LineChart,
  theme: ChartTheme,
  size: { width: number; height: number },
): string {
  const instance = init(null, null, { renderer: 'svg', ssr: true, ...size });
  try {
    instance.setOption(createChartOption(chart, theme));
    return instance.renderToSVGString({ useViewBox: true });
  } finally {
    instance.dispose();
  }
}

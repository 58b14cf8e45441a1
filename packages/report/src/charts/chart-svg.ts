import { BoundedCache } from '@drying/domain/bounded-cache';
import { init, use as registerExtension } from 'echarts/core';
// Each module registers itself. Metro would bundle every chart type from "echarts/charts".
import 'echarts/lib/chart/line';
import 'echarts/lib/component/gridSimple';
import 'echarts/lib/component/markArea';
import 'echarts/lib/component/markLine';
import { SVGRenderer } from 'echarts/renderers';
import { createChartOption, type ChartTheme } from './chart-option';
import type { LineChart } from './line-chart';

registerExtension(SVGRenderer);

/** Enough for several of the largest reports, in a few megabytes. */
const MAX_CACHED_CHART_COUNT = 128;

const svgCache = new BoundedCache<string>(MAX_CACHED_CHART_COUNT);

interface ChartSize {
  width: number;
  height: number;
}

function drawChartSvg(chart: LineChart, theme: ChartTheme, size: ChartSize): string {
  const instance = init(null, null, { renderer: 'svg', ssr: true, ...size });
  try {
    instance.setOption(createChartOption(chart, theme));
    return instance.renderToSVGString({ useViewBox: true });
  } finally {
    instance.dispose();
  }
}

/**
 * The result has a view box, so CSS can scale it. Drawing is most of a report's cost, so the result
 * is cached by its whole input: a reload, or the PDF after its preview, draws only what changed.
 */
export function renderChartSvg(chart: LineChart, theme: ChartTheme, size: ChartSize): string {
  return svgCache.getOrCreate(JSON.stringify([chart, theme, size]), () =>
    drawChartSvg(chart, theme, size),
  );
}

import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import { init, use as registerExtension } from 'echarts/core';
// Each module registers itself. Metro would bundle every chart type from "echarts/charts".
import 'echarts/lib/chart/line';
import 'echarts/lib/component/grid';
import 'echarts/lib/component/markArea';
import 'echarts/lib/component/markLine';
import { useEffect, useRef, type ReactElement } from 'react';
import type { ChartProps } from '../../views';

/**
 * echarts keeps one global renderer per name. The report renders its SVG strings with the stock
 * "svg" renderer, and the library would replace that one, so this view's gets a name of its own.
 */
const RENDERER_NAME = 'react-native-svg' as 'svg';

registerExtension((registers) => {
  SVGRenderer({
    registerPainter: (...[, painter]: Parameters<typeof registers.registerPainter>) =>
      registers.registerPainter(RENDERER_NAME, painter),
  });
});

export default function Chart({ option, width, height }: ChartProps): ReactElement {
  const chartElementRef = useRef<HTMLElement>(null);

  useEffect(() => {
    const chart = init(chartElementRef.current, null, { renderer: RENDERER_NAME, width, height });
    // Each animation frame would render the whole SVG tree through React.
    chart.setOption({ ...option, animation: false });
    return () => chart.dispose();
  }, [option, width, height]);

  return <SvgChart ref={chartElementRef} handleGesture={false} />;
}

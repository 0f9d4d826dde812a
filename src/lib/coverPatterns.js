import times from 'lodash/times';

// Each pattern takes a `variation` from 0 to VARIATION_COUNT - 1 and returns SVG path
// data for a 100 × 100 viewBox, one path per color. The paths are stroked when the
// pattern has a `strokeWidth` and filled otherwise. The top third stays free for the title.
export const VARIATION_COUNT = 5;

function buildCircle(x, y, radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

function splitShapesByColor(shapes, isSecondary) {
  return {
    primary: shapes.filter((shape, index) => !isSecondary(index)).join(''),
    secondary: shapes.filter((shape, index) => isSecondary(index)).join(''),
  };
}

function drawConcentricCircles(variation) {
  const buildRing = radius => buildCircle(56 + 4 * variation, 82, radius);
  return {
    primary: times(5, index => buildRing(16 + 7 * index)).join(''),
    secondary: times(4, index => buildRing(1 + 2.5 * index)).join(''),
    strokeWidth: 3,
  };
}

function drawStripedSemicircle(variation) {
  const radius = 23 + 2 * variation;
  const buildStripe = index => `M0 ${68 + 8.5 * index}h100v${5.5 - index}H0z`;
  return {
    primary: `M${50 - radius} 68a${radius} ${radius} 0 0 1 ${2 * radius} 0z`,
    secondary: times(4, buildStripe).join(''),
  };
}

function drawBars(variation) {
  const tops = [76, 58, 44, 66, 50, 41, 71];
  const bars = times(tops.length, index => {
    const top = tops[(index + variation) % tops.length];
    return `M${8 + 12.5 * index} 100V${top}a4.5 4.5 0 0 1 9 0V100z`;
  });
  return splitShapesByColor(bars, index => index === 4);
}

function drawArcs(variation) {
  const arcs = times(4, index =>
    buildCircle(50 + 9 * variation, 100, 14 + 15 * index),
  );
  return {
    ...splitShapesByColor(arcs, index => index % 2 === 0),
    strokeWidth: 10,
  };
}

function drawOverlappingCircles(variation) {
  return {
    primary: buildCircle(37, 65, 27),
    secondary: buildCircle(64 + variation, 65, 27 - 2 * variation),
  };
}

function drawWaves(variation) {
  const waves = times(
    5,
    index => `M-5 ${46 + 12 * index}q14 -14 28 0t28 0t28 0t28 0`,
  );
  return {
    ...splitShapesByColor(waves, index => index === variation),
    strokeWidth: 5,
  };
}

function drawQuarterCircles(variation) {
  const buildQuarter = x => `M${x} 100V50a50 50 0 0 1 50 50z`;
  return {
    primary: buildQuarter(0) + buildCircle(85, 46, 5 + variation),
    secondary: buildQuarter(50),
  };
}

function drawRays(variation) {
  const rays = times(
    4,
    index => `M100 ${30 + 3 * variation}L${38 * index - 46} 100h22z`,
  );
  return splitShapesByColor(rays, index => index === 2);
}

function drawDots(variation) {
  const columnCount = 5;
  const dots = times(3 * columnCount, index => {
    const column = index % columnCount;
    const row = Math.floor(index / columnCount);
    return buildCircle(
      14 + 18 * column,
      49 + 18 * row,
      2.5 + 0.9 * column + row,
    );
  });
  return splitShapesByColor(dots, index => index === columnCount + variation);
}

function drawTriangles(variation) {
  return {
    primary: `M28 100L70 ${36 + 2 * variation}L112 100z`,
    secondary: `M-12 100L${24 + 2 * variation} 54L70 100z`,
  };
}

export const COVER_PATTERNS = [
  drawConcentricCircles,
  drawStripedSemicircle,
  drawBars,
  drawArcs,
  drawOverlappingCircles,
  drawWaves,
  drawQuarterCircles,
  drawRays,
  drawDots,
  drawTriangles,
];

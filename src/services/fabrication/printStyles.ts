/** Always dark on white, and drawn with borders, because printers omit backgrounds. */
export const PRINT_STYLES = `
@page { margin: 16mm; }
body { max-width: 180mm; margin: 0 auto; padding: 16px; color: #0B1C21; background: #FFFFFF;
  font: 15px/1.35 "IBM Plex Sans", Helvetica, Arial, sans-serif; font-variant-numeric: tabular-nums; }
@media print { body { padding: 0; font-size: 10.5pt; } }
h1 { margin: 0; font-size: 1.7em; overflow-wrap: anywhere; }
h2 { margin: 1.3em 0 0.3em; font-size: 1.15em; break-after: avoid; }
p { margin: 0.5em 0; }
small, .secondary { color: #44575D; }
small { display: block; font-size: 0.87em; }
svg { display: block; width: 100%; margin: 1em 0; overflow: visible; text-anchor: middle; fill: #0B1C21; }
path { fill: none; stroke-linecap: round; stroke-linejoin: round; }
.guide { stroke: #9AABAF; }
.dimension { stroke: #44575D; }
.wire { stroke: #A44800; }
.marker { fill: #FFFFFF; stroke: #0B1C21; stroke-width: 1.6; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; border-top: 1px solid #BFCDCF; }
td { padding: 0.45em 0; vertical-align: top; }
.tick { width: 2em; }
.tick input { width: 1.3em; height: 1.3em; margin: 0; accent-color: #0B1C21; }
.value { padding-left: 1em; text-align: right; white-space: nowrap; }
.value b { font-size: 1.2em; font-weight: 600; word-spacing: 0.15em; }
.spans { display: flex; margin-top: 0.7em; }
.spans small { position: relative; padding: 4px 4px 0; border-top: 3px solid #A44800;
  text-align: center; white-space: nowrap; }
.spans small + small::before { content: ""; position: absolute; top: -8px; left: 0; height: 13px;
  border-left: 1.5px solid #0B1C21; }
`;

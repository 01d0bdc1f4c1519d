/** Run in the report's page, it enlarges the sheets and keeps the place that was being read in view. */
export const zoomScript = (zoom: number): string => `{
  const { body } = document;
  const [left, top] = [scrollX / body.clientWidth, scrollY / body.clientWidth];
  body.style.width = '${zoom * 100}%';
  scrollTo(left * body.clientWidth, top * body.clientWidth);
}`;

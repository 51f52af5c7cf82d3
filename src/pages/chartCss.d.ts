// scripts/generate.js bundles a style sheet as its text.
declare module 'uplot/dist/uPlot.min.css' {
  const text: string;
  export default text;
}

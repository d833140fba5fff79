// Metro turns an imported asset into a numeric resource id.
declare module '*.ttf' {
  const resourceId: number;
  export default resourceId;
}

declare module '*.png' {
  const resourceId: number;
  export default resourceId;
}

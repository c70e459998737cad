declare module '@env' {
  export const TIDYPENNY_PORT: string | undefined;
}

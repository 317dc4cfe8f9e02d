/** A phone runs one copy of the app, so there is nobody to wait for. */
export function exclusively<Result>(
  open: () => Promise<Result>,
  _onWait: () => void,
): Promise<Result> {
  return open();
}

export interface FailedCall {
  /** An HTTP method and route pattern, or a socket event's name. */
  route: string;
  status: number;
  code: string;
}

/** Breadcrumbs take names and patterns only, never ids or content. */
export interface CrashReports {
  recordNavigation(screenName: string): void;
  recordFailedCall(call: FailedCall): void;
  reportError(error: unknown): void;
}

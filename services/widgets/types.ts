/** All that the widgets show, already in the app's language, since they are drawn while the app is not running. */
export interface WidgetContent {
  readonly recent: {
    readonly heading: string;
    readonly emptyText: string;
    readonly notebooks: readonly { readonly title: string; readonly color: string; readonly url: string }[];
  };
  readonly sync: {
    readonly heading: string;
    readonly state: string;
    readonly detail: string;
    readonly url: string;
  };
}

export interface HomeWidgets {
  /** Call as the bundle loads: Android also starts it with no screen, only to draw a widget. */
  prepare(): void;
  /** `read` is not called where there are no widgets. */
  show(read: () => Promise<WidgetContent>): Promise<void>;
}

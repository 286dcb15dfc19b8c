export interface LinkService {
  /** Opens `url` outside the app. Resolves to false if nothing can open it. */
  openUrl(url: string): Promise<boolean>;
  /** Offers the web address of the in-app `path` to other apps. */
  sharePath(title: string, path: string): Promise<'shared' | 'copied' | 'failed'>;
}

// The app and the viewer page exchange these messages as JSON.

export type ViewerCommand =
  | { type: 'open'; url: string }
  | { type: 'zoom'; factor: number }
  | { type: 'go_to_page'; pageNumber: number };

export type PagePosition = { pageNumber: number; pageCount: number };

export type ViewerFailure = 'damaged_file' | 'password_required' | 'viewer_crashed';

export type ViewerEvent =
  ({ type: 'page_shown' } & PagePosition) | { type: 'failed'; reason: ViewerFailure };

export function parseViewerEvent(json: string): ViewerEvent {
  // The page's security policy lets only main.ts run, so no other script posts a message.
  return JSON.parse(json) as ViewerEvent;
}

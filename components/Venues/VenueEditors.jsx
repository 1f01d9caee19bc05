import { FloorSheet } from './FloorSheet';
import { PostSheet } from './PostSheet';
import { VenueSheet } from './VenueSheet';
import { ZoneSheet } from './ZoneSheet';

/** The sheet for `detail.editor`, if any. `detail` is the result of useVenueDetail. */
export function VenueEditors({ detail }) {
  const { editor, closeEditor } = detail;

  function showFloor(floorId) {
    detail.selectFloor(floorId);
    closeEditor();
  }

  if (editor.venue)
    return <VenueSheet venue={editor.venue} onSaved={closeEditor} onClose={closeEditor} />;
  if (editor.floor)
    return <FloorSheet floor={editor.floor} onSaved={showFloor} onClose={closeEditor} />;
  if (editor.zone) return <ZoneSheet zone={editor.zone} onClose={closeEditor} />;
  if (!editor.post) return null;
  return (
    <PostSheet
      post={editor.post}
      venue={detail.venue}
      checklists={detail.checklists}
      certificateTypes={detail.certificateTypes}
      onClose={closeEditor}
    />
  );
}

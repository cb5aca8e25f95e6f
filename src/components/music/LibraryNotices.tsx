import type { ReactElement } from 'react';
import { askToConfirm } from '@/hooks/overlays';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { countOf } from '@/lib/text';
import { deleteUnlistedFiles, removeTracks } from '@/store/library/files';
import { selectFaults, selectTracks } from '@/store/library/selectors';
import { problemDismissed } from '@/store/library/slice';
import { sizeText } from '@/lib/music/trackText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Where the list and the files disagree, as after a restore, and any failure. */
export function LibraryNotices(): ReactElement {
  const dispatch = useAppDispatch();
  const faults = useAppSelector(selectFaults);
  const missing = useAppSelector(selectTracks).filter(({ id }) => faults[id] === 'missing');
  const unlisted = useAppSelector(({ library }) =>
    library.importing ? undefined : library.folder?.unlisted,
  );
  const problem = useAppSelector(({ library }) => library.problem);

  async function removeMissing(): Promise<void> {
    const title = `Remove ${countOf(missing.length, 'missing track')}?`;
    const message = 'They lose their places in the list.';
    if (await askToConfirm({ title, message, label: 'Remove', kind: 'danger' }))
      await dispatch(removeTracks(missing));
  }

  async function deleteUnlisted(): Promise<void> {
    const title = 'Delete the leftover files?';
    const message = "Only the app's copies are deleted. Your original files stay where they are.";
    if (await askToConfirm({ title, message, label: 'Delete', kind: 'danger' }))
      await dispatch(deleteUnlistedFiles());
  }

  return (
    <>
      {problem !== null && (
        <Notice tone="danger" message={problem}>
          <Button kind="secondary" label="Close" onPress={() => dispatch(problemDismissed())} />
        </Notice>
      )}
      {missing.length > 0 && (
        <Notice
          tone="caution"
          message={`This device has no file for ${countOf(missing.length, 'track')}. Add a file again, and its track is back in its place.`}
        >
          <Button kind="secondary" label="Remove missing" onPress={removeMissing} />
        </Notice>
      )}
      {unlisted && unlisted.count > 0 && (
        <Notice
          message={`Left over from tracks that are no longer listed: ${countOf(unlisted.count, 'file')}, ${sizeText(unlisted.bytes)}.`}
        >
          <Button kind="secondary" label="Delete leftovers" onPress={deleteUnlisted} />
        </Notice>
      )}
    </>
  );
}

import { router } from 'expo-router';
import { useZoneSession } from '../common/storeHooks';
import { NEW_RECORD_ID } from '../programs/newRecordId';

/** Returns a function that opens the editor for a new scene of the room. */
export function useOpenNewScene(roomId: string): () => void {
  const { zoneId } = useZoneSession();
  return () =>
    router.push({
      pathname: '/zones/[zoneId]/scenes/[sceneId]',
      params: { zoneId, sceneId: NEW_RECORD_ID, roomId },
    });
}

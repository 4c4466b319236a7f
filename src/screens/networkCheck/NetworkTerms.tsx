import Route from 'lucide-react-native/icons/route';
import Unlink from 'lucide-react-native/icons/unlink';
import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import { Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { SectionHeader } from '../../ui/rows/SectionHeader';

/** Shown while there is no result. */
export function NetworkTerms(): ReactElement {
  return (
    <>
      <SectionHeader title="What it shows" />
      <RowGroup>
        <Row
          icon={Unlink}
          title="Weak links"
          subtitle="Devices that miss messages, and what to do about each"
        />
        <Row icon={Route} title="Hops" subtitle="How many steps a message takes from the phone" />
        <Row
          icon={Waypoints}
          title="Relays"
          subtitle="Devices that pass messages on. In a large zone, the app chooses them by itself."
        />
      </RowGroup>
    </>
  );
}

import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Zap from 'lucide-react-native/icons/zap';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import type { CodeRequest } from '../../commissioning/adding/CodeRequest';
import { PickerRow } from '../../ui/rows/PickerRow';
import { Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { useZoneSession } from '../common/storeHooks';
import { useAction } from '../common/useAction';
import { getMethodTexts } from './describeCodeRequest';

const IDENTIFY_LABELS = { connecting: 'Connecting…', blinking: 'Blinking…' };

/** What the user can do between attempts. */
export const CodeOptions = observer(function CodeOptions({
  uuid,
  request,
}: {
  uuid: string;
  request: CodeRequest;
}): ReactElement {
  const { addQueue, discovery } = useZoneSession();
  const { runAction } = useAction();
  const { methods, locations } = request;
  const identifyState = discovery.getIdentifyState(uuid);
  return (
    <RowGroup>
      <Row
        icon={Zap}
        title="Find this device"
        value={identifyState && IDENTIFY_LABELS[identifyState]}
        hasChevron={false}
        onPress={() => void runAction(() => discovery.identify(uuid))}
      />
      {methods.length > 1 && (
        <PickerRow
          icon={ArrowLeftRight}
          title="Use another way"
          picker={{
            title: 'Ways to pass the check',
            options: methods.map((method, index) => ({
              value: index,
              label: getMethodTexts(method, locations).label,
            })),
            selectedValue: methods.indexOf(request.method),
            onSelect: (index) => request.selectMethod(index),
          }}
        />
      )}
      <Row
        icon={CircleMinus}
        title="Don’t add this device"
        isDestructive
        hasChevron={false}
        onPress={() => addQueue.skip(uuid)}
      />
    </RowGroup>
  );
});

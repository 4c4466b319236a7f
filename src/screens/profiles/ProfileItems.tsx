import Rows3 from 'lucide-react-native/icons/rows-3';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  getLayoutName,
  summarizeLayout,
  summarizeRow,
  summarizeScene,
} from '../../domain/profiles/partTexts';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/rows/Row';
import { RowGroup } from '../../ui/rows/RowGroup';
import { Footnote, SectionHeader } from '../../ui/rows/SectionHeader';
import { DEVICE_TYPE_ICONS } from '../devices/deviceTypes';
import { LayoutSheet } from './LayoutSheet';
import type { ProfileProps } from './ProfileRoute';
import { ProfileRowSheet } from './ProfileRowSheet';
import { ProfileSceneSheet } from './ProfileSceneSheet';

const SHEETS = { rows: ProfileRowSheet, scenes: ProfileSceneSheet, keypads: LayoutSheet };

/** The profile's rows, scenes and keypad layouts, and the sheets that edit them. */
export function ProfileItems({ profile }: ProfileProps): ReactElement {
  const [open, setOpen] = useState<{ list: keyof typeof SHEETS; itemId?: string } | null>(null);
  const OpenSheet = open && SHEETS[open.list];

  const renderList = (
    list: keyof typeof SHEETS,
    texts: { title: string; addLabel: string; emptyText: string },
    rows: ReactNode[],
  ): ReactElement => (
    <>
      <SectionHeader
        title={texts.title}
        action={{ label: texts.addLabel, onPress: () => setOpen({ list }) }}
      />
      {rows.length > 0 ? <RowGroup>{rows}</RowGroup> : <Footnote>{texts.emptyText}</Footnote>}
    </>
  );

  return (
    <>
      {renderList(
        'rows',
        {
          title: 'Rows',
          addLabel: 'Add row',
          emptyText: 'None: all of a room’s lights act together.',
        },
        profile.rows.map((row) => (
          <Row
            key={row.id}
            icon={row.isDaylightZone ? Sun : Rows3}
            title={row.name}
            subtitle={summarizeRow(row) || undefined}
            onPress={() => setOpen({ list: 'rows', itemId: row.id })}
          />
        )),
      )}
      {renderList(
        'scenes',
        {
          title: 'Scenes',
          addLabel: 'Add scene',
          emptyText: 'None. Each room gets its own copy of a scene.',
        },
        profile.scenes.map((scene) => (
          <Row
            key={scene.id}
            leading={<IconTile icon={Sparkles} light={scene.entries[0]} />}
            title={scene.name}
            subtitle={summarizeScene(scene, profile)}
            onPress={() => setOpen({ list: 'scenes', itemId: scene.id })}
          />
        )),
      )}
      {renderList(
        'keypads',
        {
          title: 'Keypads',
          addLabel: 'Add layout',
          emptyText: 'No layout: keypads get their standard buttons.',
        },
        profile.keypads.map((layout) => (
          <Row
            key={layout.id}
            icon={DEVICE_TYPE_ICONS.wallSwitch}
            title={getLayoutName(layout)}
            subtitle={summarizeLayout(layout, profile)}
            onPress={() => setOpen({ list: 'keypads', itemId: layout.id })}
          />
        )),
      )}
      {OpenSheet && (
        <OpenSheet profile={profile} itemId={open.itemId} onClose={() => setOpen(null)} />
      )}
    </>
  );
}

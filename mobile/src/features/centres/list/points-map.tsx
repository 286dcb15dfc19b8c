import { useState } from 'react';
import { ListCard } from '../../../ui/card';
import { StreetMap } from '../../map/street-map';
import { PointRow } from './point-row';
import type { Finder } from './use-finder';

/** The listed points as numbered pins. Tapping a pin shows its row. */
export function PointsMap({ finder: { rows, origin } }: { finder: Finder }) {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedIndex = rows.findIndex(({ point }) => point.id === selectedId);
  const selectedRow = rows[selectedIndex];
  const pins = rows.map(({ point: { id, lat, lon } }, index) => ({
    id,
    lat,
    lon,
    label: String(index + 1),
    isSelected: id === selectedId,
  }));
  return (
    <StreetMap pins={pins} origin={origin} onSelectPin={setSelectedId}>
      {selectedRow && (
        <ListCard>
          <PointRow {...selectedRow} pinNumber={selectedIndex + 1} />
        </ListCard>
      )}
    </StreetMap>
  );
}

import { DAYS_PER_WEEK } from './monthLayout';

const MARKER_GAP = 2.5;
const BADGE_INSET = 12;

// Each shape is relative to the marker's centre, so that the markers of a layer join into one path.
const MARKERS = {
  entry: { layer: 'entry', width: 6, shape: 'm-3 0a3 3 0 1 0 6 0a3 3 0 1 0 -6 0' },
  photos: {
    layer: 'icon',
    width: 9,
    shape:
      'm-2.8-4h5.6q1.2 0 1.2 1.2v5.6q0 1.2-1.2 1.2h-5.6q-1.2 0-1.2-1.2v-5.6q0-1.2 1.2-1.2' +
      'm.2 8l4.6-4.6l2 2m-6.1-2.7a.8 .8 0 1 0 1.6 0a.8 .8 0 1 0 -1.6 0',
  },
  reminder: {
    layer: 'icon',
    width: 9,
    shape: 'm-4 2.2q1.3-1.2 1.3-3.8a2.7 2.7 0 0 1 5.4 0q0 2.6 1.3 3.8h-8m3.2 1.8q.8 .9 1.6 0',
  },
  milestone: {
    layer: 'milestone',
    width: 9,
    shape: 'm0-4.6l1.4 2.9l3.2 .5l-2.3 2.2l.5 3.2l-2.8-1.5l-2.8 1.5l.5-3.2l-2.3-2.2l3.2-.5z',
  },
};
const BADGE = {
  layer: 'badge',
  width: 15,
  shape: 'm-7.5 0a7.5 7.5 0 1 0 15 0a7.5 7.5 0 1 0 -15 0',
};

/** A thumbnail replaces the entry and photo markers, and a first line replaces the entry marker. */
function listMarkers({ entry, hasReminder, milestones }, { showsPhoto, showsFirstLine }) {
  const hasThumbnail = showsPhoto && entry?.photoId;
  const hasFirstLine = showsFirstLine && entry?.firstLine;
  return [
    entry && !hasThumbnail && !hasFirstLine && MARKERS.entry,
    entry?.photoId && !hasThumbnail && MARKERS.photos,
    hasReminder && MARKERS.reminder,
    milestones.length > 0 && MARKERS.milestone,
  ].filter(Boolean);
}

function measureRow(markers) {
  return markers.reduce((sum, { width }) => sum + width + MARKER_GAP, -MARKER_GAP);
}

function positionRow(markers, left, y) {
  return markers.map((marker, index) => {
    const x = left + measureRow(markers.slice(0, index + 1)) - marker.width / 2;
    return { marker, x, y };
  });
}

/** Returns `{marker, x, y}` for each shape of `day`, relative to its cell. */
function positionMarkers(day, appearance) {
  const { columnWidth, markerCenterY } = appearance;
  const markers = listMarkers(day, appearance);
  if (appearance.showsPhoto && day.entry?.photoId) {
    return markers.flatMap((marker, index) => {
      const x = columnWidth - BADGE_INSET - index * (BADGE.width + 1);
      const y = appearance.rowHeight - BADGE_INSET;
      return [BADGE, marker].map((element) => ({ marker: element, x, y }));
    });
  }
  if (appearance.showsFirstLine && day.entry?.firstLine) {
    const { x, y } = appearance.firstLineMarkerOrigin;
    return positionRow(markers, x, y);
  }
  return positionRow(markers, (columnWidth - measureRow(markers)) / 2, markerCenterY);
}

/** Returns the SVG path data of all markers in `weeks`, as one string for each layer. */
export function buildMarkerPaths(weeks, appearance) {
  const paths = { badge: '', entry: '', icon: '', milestone: '' };
  weeks.flat().forEach((day, index) => {
    if (!day) return;
    const left = (index % DAYS_PER_WEEK) * appearance.columnWidth;
    const top = Math.floor(index / DAYS_PER_WEEK) * appearance.rowHeight;
    for (const { marker, x, y } of positionMarkers(day, appearance)) {
      paths[marker.layer] += `M${Math.round(left + x)} ${Math.round(top + y)}${marker.shape}`;
    }
  });
  return paths;
}

/** Returns the SVG path data of the lines between cells. The offsets of 0.5 keep lines sharp. */
export function buildRulePath(weekCount, { rules, columnWidth, rowHeight }) {
  if (!rules) return '';
  const width = Math.floor(columnWidth * DAYS_PER_WEEK);
  const height = Math.floor(rowHeight * weekCount);
  const listOffsets = (count, step, limit) =>
    Array.from(
      { length: count },
      (_, index) => Math.min(Math.round(index * step), limit - 1) + 0.5,
    );
  const isGrid = rules === 'grid';
  const rowOffsets = listOffsets(isGrid ? weekCount + 1 : weekCount, rowHeight, height);
  const columnOffsets = isGrid ? listOffsets(DAYS_PER_WEEK + 1, columnWidth, width) : [];
  return [
    ...rowOffsets.map((y) => `M0 ${y}H${width}`),
    ...columnOffsets.map((x) => `M${x} 0V${height}`),
  ].join('');
}

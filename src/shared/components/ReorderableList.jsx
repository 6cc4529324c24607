import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';

import { SectionTitle } from './ListSection';
import { HANDLE_WIDTH, ReorderableRow } from './ReorderableRow';
import { spacing } from '../styles/tokens';

// The drag gesture covers only the column of handles, where it activates before scrolling can.
const HANDLE_COLUMN = { right: -spacing.screenMargin, width: HANDLE_WIDTH };
const ACTIVATION_DISTANCE = 4;
const DROP_SPRING = { damping: 40, mass: 0.5, stiffness: 700, overshootClamping: true };
const FILL_STYLE = { flex: 1 };

function getOrderKey(sections) {
  return JSON.stringify(sections.map(({ items }) => items.map((item) => item.id)));
}

function buildRows(sections, pendingOrder, dropCount) {
  return sections.flatMap((section) => {
    if (section.items.length === 0) return [];
    const items =
      pendingOrder?.sectionId === section.id
        ? pendingOrder.ids.map((id) => section.items.find((item) => item.id === id))
        : section.items;
    // The library keeps a cell's drag translation until its next layout, which flickers on drop.
    // New keys replace the cells in the commit that reorders them.
    const key = `${dropCount}/${section.id}`;
    return [
      { key, section },
      ...items.map((item, index) => ({ key: `${key}/${item.id}`, section, items, item, index })),
    ];
  });
}

/**
 * A screen's scrolling list of cards, whose rows can be reordered within their own card.
 * `sections` is `[{id, title, items}]`, and each item has an `id`. `renderItem(item, section)` is the
 * content at the left of a row's handle. `onReorder(sectionId, items)` stores the new order; the
 * list shows that order until `sections` changes or the returned promise rejects.
 */
export function ReorderableList({
  sections,
  renderItem,
  getItemLabel,
  onReorder,
  header,
  footer,
  bottomPadding = spacing.gutter,
}) {
  const [pendingOrder, setPendingOrder] = useState(null);
  const [dropCount, setDropCount] = useState(0);
  const [draggedSectionId, setDraggedSectionId] = useState(null);
  const orderKey = getOrderKey(sections);
  const isOrderPending = pendingOrder?.sourceOrderKey === orderKey;
  if (pendingOrder && !isOrderPending) setPendingOrder(null);
  const rows = buildRows(sections, isOrderPending ? pendingOrder : null, dropCount);

  async function moveRow({ section, items, item, index }, offset) {
    const targetIndex = Math.max(0, Math.min(items.length - 1, index + offset));
    if (targetIndex === index) return;
    const orderedItems = items.filter((otherItem) => otherItem !== item);
    orderedItems.splice(targetIndex, 0, item);
    const ids = orderedItems.map(({ id }) => id);
    setPendingOrder({ sourceOrderKey: orderKey, sectionId: section.id, ids });
    try {
      await onReorder(section.id, orderedItems);
    } catch {
      setPendingOrder(null);
    }
  }

  function handleDragBegin(rowIndex) {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    setDraggedSectionId(rows[rowIndex].section.id);
  }

  function handleDragEnd({ from, to }) {
    setDraggedSectionId(null);
    setDropCount((count) => count + 1);
    if (from !== to) moveRow(rows[from], to - from);
  }

  function renderRow({ item: row, drag, isActive }) {
    const isDimmed = draggedSectionId !== null && draggedSectionId !== row.section.id;
    return (
      <View className={`px-screenMargin ${isDimmed ? 'opacity-40' : 'opacity-100'}`}>
        {row.item ? (
          <ReorderableRow
            label={getItemLabel(row.item)}
            index={row.index}
            rowCount={row.items.length}
            isDragged={isActive}
            onDragStart={drag}
            onMove={(offset) => moveRow(row, offset)}
          >
            {renderItem(row.item, row.section)}
          </ReorderableRow>
        ) : (
          <View className={row.section.title ? 'pt-5' : 'pt-1'}>
            {row.section.title ? <SectionTitle>{row.section.title}</SectionTitle> : null}
          </View>
        )}
      </View>
    );
  }

  return (
    <DraggableFlatList
      data={rows}
      keyExtractor={(row) => row.key}
      renderItem={renderRow}
      initialNumToRender={16}
      dragHitSlop={HANDLE_COLUMN}
      activationDistance={ACTIVATION_DISTANCE}
      animationConfig={DROP_SPRING}
      containerStyle={FILL_STYLE}
      contentContainerStyle={{ paddingBottom: bottomPadding }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onDragBegin={handleDragBegin}
      onPlaceholderIndexChange={() => Haptics.selectionAsync()}
      onDragEnd={handleDragEnd}
    />
  );
}

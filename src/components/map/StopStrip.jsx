import { useEffect, useRef } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';

import { FLOATING_STYLE } from './floatingStyle';
import { StopCard } from './StopCard';

const GUTTER = 16;
const CARD_GAP = 10;
const NEXT_CARD_PREVIEW_WIDTH = 26;
const MAX_CARD_WIDTH = 420;

/** Cards that snap sideways. Swiping to one calls `onSelect`, and a new `selectedJobId` scrolls to its card. */
export function StopStrip({ stops, position, selectedJobId, onSelect, onOpen }) {
  const { width } = useWindowDimensions();
  const listRef = useRef(null);
  const selectedIndex = Math.max(
    0,
    stops.findIndex(({ job }) => job.id === selectedJobId),
  );
  const visibleIndexRef = useRef(0);
  const previewWidth = stops.length > 1 ? NEXT_CARD_PREVIEW_WIDTH : 0;
  const cardWidth = Math.min(width - 2 * GUTTER - previewWidth, MAX_CARD_WIDTH);
  const interval = cardWidth + CARD_GAP;

  useEffect(() => {
    if (selectedIndex === visibleIndexRef.current) return;
    visibleIndexRef.current = selectedIndex;
    listRef.current.scrollToOffset({ offset: selectedIndex * interval, animated: false });
  }, [selectedIndex, interval]);

  function selectVisibleStop(event) {
    const index = Math.round(event.nativeEvent.contentOffset.x / interval);
    if (index === visibleIndexRef.current || !stops[index]) return;
    visibleIndexRef.current = index;
    onSelect(stops[index].job.id);
  }

  return (
    <FlatList
      ref={listRef}
      testID="stop-strip"
      horizontal
      data={stops}
      extraData={position}
      keyExtractor={({ job }) => job.id}
      getItemLayout={(_, index) => ({ index, length: interval, offset: GUTTER + index * interval })}
      renderItem={({ item }) => (
        <StopCard
          stop={item}
          position={position}
          style={{ ...FLOATING_STYLE, width: cardWidth, marginRight: CARD_GAP }}
          onPress={onOpen}
        />
      )}
      snapToInterval={interval}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      onScroll={selectVisibleStop}
      // The right padding lets the last card snap to the left edge.
      contentContainerStyle={{ paddingVertical: 12, paddingLeft: GUTTER, paddingRight: width - GUTTER - interval }}
    />
  );
}

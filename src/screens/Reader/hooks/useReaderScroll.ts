import {type RefObject, useRef} from 'react';
import type {LayoutChangeEvent, LayoutRectangle, NativeScrollEvent, ScrollView} from 'react-native';
import {getPointAtOffset, getPointOffset, type ParagraphBox} from '../lib/paragraphGeometry';
import type {ScrollTarget, StudyBlock} from '../lib/resolveArrival';

/** How far below the top of the viewport a target rests: room for context and the pinned notice. */
const TARGET_INSET = 72;
/** A target above this offset is already in view, and scrolling would only cut the heading. */
const MIN_TARGET_OFFSET = 200;

type Block = 'passage' | StudyBlock;

interface ReaderScroll {
  scrollRef: RefObject<ScrollView | null>;
  scrollToTarget: (target: ScrollTarget | undefined) => void;
  /** Returns the `onLayout` of a view whose parent starts at the top of the scrolling content. */
  measureBlock: (block: Block) => (event: LayoutChangeEvent) => void;
  handleParagraphLayout: (paragraph: number, layout: LayoutRectangle) => void;
  handleContentSize: (width: number, height: number) => void;
  handleScroll: (event: NativeScrollEvent) => void;
}

/**
 * Scrolls to `initialTarget` once it is measured, and keeps the line being read in view when the
 * passage is laid out again, as after a change of text size.
 */
export function useReaderScroll(
  initialTarget: ScrollTarget | undefined,
  onParagraphReached: (paragraph: number) => void,
): ReaderScroll {
  const scrollRef = useRef<ScrollView>(null);
  const targetRef = useRef(initialTarget);
  const blockOffsets = useRef<Partial<Record<Block, number>>>({}).current;
  const paragraphBoxes = useRef<ParagraphBox[]>([]).current;
  const contentHeight = useRef(0);
  const isScrollScheduled = useRef(false);

  function getTargetOffset(target: ScrollTarget): number | undefined {
    if (typeof target === 'string') {
      return blockOffsets[target];
    }
    const offset = getPointOffset(paragraphBoxes, target);
    return offset === undefined ? undefined : offset + (blockOffsets.passage ?? 0);
  }

  /** Waits a frame, so that every layout event of one pass has arrived. */
  function scheduleScroll(): void {
    if (isScrollScheduled.current) {
      return;
    }
    isScrollScheduled.current = true;
    requestAnimationFrame(() => {
      isScrollScheduled.current = false;
      const offset = targetRef.current && getTargetOffset(targetRef.current);
      if (offset !== undefined) {
        const y = offset < MIN_TARGET_OFFSET ? 0 : offset - TARGET_INSET;
        scrollRef.current?.scrollTo({y, animated: false});
      }
    });
  }

  return {
    scrollRef,
    scrollToTarget(target) {
      targetRef.current = target;
      scheduleScroll();
    },
    measureBlock: block => event => {
      blockOffsets[block] = event.nativeEvent.layout.y;
      if (block === targetRef.current) {
        scheduleScroll();
      }
    },
    handleParagraphLayout(paragraph, layout) {
      paragraphBoxes[paragraph - 1] = layout;
      scheduleScroll();
    },
    handleContentSize(_width, height) {
      contentHeight.current = height;
    },
    handleScroll({contentOffset, contentSize}) {
      // A resize moves the offset before its layout events arrive; that move is not the user's.
      const isLayoutStale = Math.abs(contentSize.height - contentHeight.current) > 1;
      if (isLayoutStale || isScrollScheduled.current) {
        return;
      }
      const passageOffset = contentOffset.y + TARGET_INSET - (blockOffsets.passage ?? 0);
      const point = passageOffset < 0 ? undefined : getPointAtOffset(paragraphBoxes, passageOffset);
      targetRef.current = point;
      onParagraphReached(point?.paragraph ?? 1);
    },
  };
}

import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {readingPositionSet} from '../../../entities/Reading';
import {useAppDispatch} from '../../../shared/store/hooks';

/** Stores `sectionId` as the reading position on focus. Returns a setter for its paragraph. */
export function usePositionRecorder(
  sectionId: string,
  initialParagraph = 1,
): (paragraph: number) => void {
  const dispatch = useAppDispatch();
  const paragraphRef = useRef(initialParagraph);
  const storePosition = useCallback(() => {
    dispatch(readingPositionSet({sectionId, paragraph: paragraphRef.current}));
  }, [dispatch, sectionId]);
  useFocusEffect(storePosition);

  return paragraph => {
    if (paragraph !== paragraphRef.current) {
      paragraphRef.current = paragraph;
      storePosition();
    }
  };
}

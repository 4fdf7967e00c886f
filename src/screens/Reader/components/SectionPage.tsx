import {type ReactElement, useState} from 'react';
import {ScrollView, View} from 'react-native';
import type {SectionLocation} from '../../../entities/QuestionBank';
import {GeneratedText, NoRulingNotice, PassageText} from '../../../entities/QuestionBank/ui';
import {useAppSelector, useServices} from '../../../shared/store/hooks';
import {defineStyles, SPACING, TYPOGRAPHY} from '../../../shared/ui';
import {usePositionRecorder} from '../hooks/usePositionRecorder';
import {useReaderScroll} from '../hooks/useReaderScroll';
import {resolveArrival} from '../lib/resolveArrival';
import {LearntMarkCard} from './LearntMarkCard';
import {PassageCredit} from './PassageCredit';
import {SampleQuestions} from './SampleQuestions';
import {SectionHeading} from './SectionHeading';

/** The notice follows the passage, and stays pinned over the machine-made text alone. */
const NOTICE_INDICES = [1];

interface SectionPageProps {
  location: SectionLocation;
  params: RouteParams['Reader'];
}

export function SectionPage({location, params}: SectionPageProps): ReactElement {
  const {id: sectionId, title} = location.section;
  const styles = useSheet();
  const {bank} = useServices();
  const scale = useAppSelector(state => state.reading.fontSize) / TYPOGRAPHY.book.fontSize;
  const [arrival, setArrival] = useState(() => resolveArrival(bank, title, params));
  const scroll = useReaderScroll(arrival.target, usePositionRecorder(sectionId, params.paragraph));
  const passage = bank.getPassage(sectionId);
  const summary = bank.getSummary(sectionId);
  const questions = bank.getSectionQuestions(sectionId);
  const hasQuestions = questions.length > 0;

  function showEvidence(questionId: string): void {
    const evidenceArrival = resolveArrival(bank, title, {sectionId, questionId});
    setArrival(evidenceArrival);
    scroll.scrollToTarget(evidenceArrival.target);
  }

  return (
    <ScrollView
      ref={scroll.scrollRef}
      testID="reader"
      stickyHeaderIndices={NOTICE_INDICES}
      scrollEventThrottle={16}
      onContentSizeChange={scroll.handleContentSize}
      onScroll={event => scroll.handleScroll(event.nativeEvent)}>
      <View style={[styles.heading, passage && styles.paper]}>
        <SectionHeading location={location} highlights={arrival.headingHighlights} scale={scale} />
        {passage && (
          <View onLayout={scroll.measureBlock('passage')}>
            <PassageText
              passage={passage}
              highlights={arrival.passageHighlights}
              scale={scale}
              onParagraphLayout={scroll.handleParagraphLayout}
            />
            <PassageCredit location={location} />
          </View>
        )}
      </View>
      <View style={styles.notice}>
        {(summary !== undefined || hasQuestions) && <NoRulingNotice />}
      </View>
      {summary !== undefined && (
        <View onLayout={scroll.measureBlock('summary')} style={styles.block}>
          <GeneratedText
            kind="summary"
            text={summary}
            highlights={arrival.summaryHighlights}
            scale={scale}
          />
        </View>
      )}
      <View onLayout={scroll.measureBlock('questions')} style={styles.block}>
        {hasQuestions ? (
          <SampleQuestions
            sectionId={sectionId}
            questions={questions}
            openQuestionId={params.questionId}
            onShowEvidence={passage && showEvidence}
          />
        ) : (
          <LearntMarkCard sectionId={sectionId} />
        )}
      </View>
    </ScrollView>
  );
}

const useSheet = defineStyles(colors => ({
  heading: {gap: SPACING.md, paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg},
  paper: {
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.xl,
    paddingHorizontal: SPACING.xl,
    backgroundColor: colors.card,
  },
  notice: {
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.background,
  },
  block: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
}));

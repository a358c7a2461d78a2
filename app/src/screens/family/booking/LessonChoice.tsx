import { lessonCost, placeName, type Tutor } from '@chalkhour/contract';
import { Button, Chips, DurationChips, optionsOf, PickerField, Sheet, useSheet } from '@/components';
import { credits, dotted } from '@/lib/words';

export interface Choice {
  subject: string;
  level: string;
  durationMin: number;
  location: string;
}

interface Props {
  tutor: Tutor;
  choice: Choice;
  onChange(change: Partial<Choice>): void;
}

/** The subject, level, length and place of a lesson, on one line that opens to change them. */
export function LessonChoice({ tutor, choice, onChange }: Props) {
  const sheet = useSheet();
  const summary = dotted(choice.subject, choice.level, `${choice.durationMin}\u00A0min`, placeName(choice.location));
  return (
    <>
      <PickerField label="Lesson" value={summary} verb="Change" onPress={() => sheet.open(true)} />
      {sheet.shown && (
        <Sheet title="Lesson" footer={<Button look="main" label="Done" onPress={sheet.close} />} onClose={sheet.close}>
          <Chips
            label="Subject"
            options={optionsOf(tutor.subjects)}
            value={choice.subject}
            onChange={(subject) => onChange({ subject })}
          />
          <Chips
            label="Level"
            options={optionsOf(tutor.levels)}
            value={choice.level}
            onChange={(level) => onChange({ level })}
          />
          <Chips
            label="Place"
            options={optionsOf(tutor.locations, placeName)}
            value={choice.location}
            onChange={(location) => onChange({ location })}
          />
          <DurationChips
            scroll
            hint={`Costs ${credits(lessonCost(tutor.ratePerHour, choice.durationMin))}`}
            value={choice.durationMin}
            onChange={(durationMin) => onChange({ durationMin })}
          />
        </Sheet>
      )}
    </>
  );
}

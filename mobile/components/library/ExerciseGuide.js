import { listInstructionSteps } from '@matside/domain/librarySearch';
import Card from '../Card';
import Notice from '../Notice';
import Pill from '../Pill';
import Row from '../Row';
import SectionHeader from '../SectionHeader';
import InstructionSteps from './InstructionSteps';

/** The steps, form cue and muscles of an exercise, leaving out what its author did not write. */
const ExerciseGuide = ({ exercise }) => {
    const steps = listInstructionSteps(exercise);
    return (
        <>
            {(steps.length > 0 || Boolean(exercise.formCue)) && (
                <>
                    <SectionHeader title="How to do it" />
                    <Card>
                        <InstructionSteps steps={steps} />
                        <Notice tone="primary" icon="bulb-outline" message={exercise.formCue} />
                    </Card>
                </>
            )}
            {exercise.muscles.length > 0 && (
                <>
                    <SectionHeader title="Muscles worked" />
                    <Row isWrapping>
                        {exercise.muscles.map(muscle => (
                            <Pill key={muscle} label={muscle} tone="accent" />
                        ))}
                    </Row>
                </>
            )}
        </>
    );
};

export default ExerciseGuide;

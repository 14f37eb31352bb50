import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectUser } from '../../../src/store/account/selectors';
import { selectToday } from '../../../src/store/environment';
import { radii } from '../../../src/theme';
import { POSE_OPTIONS } from '../../../src/utils/progressFormat';
import Card from '../../Card';
import DateTimeField from '../../DateTimeField';
import FieldFrame from '../../FieldFrame';
import IconTile from '../../IconTile';
import ListRow from '../../ListRow';
import SegmentedControl from '../../SegmentedControl';
import ToggleRow from '../../ToggleRow';
import Touchable from '../../Touchable';
import PhotoImage from './PhotoImage';

const SharingRow = ({ isShared, onChange }) => {
    const coachName = useSelector(state => selectUser(state)?.coachName);
    const leading = (
        <IconTile
            icon={isShared ? 'eye-outline' : 'lock-closed-outline'}
            tone={isShared ? 'accent' : 'neutral'}
        />
    );
    return coachName ? (
        <ToggleRow
            title={`Share with ${coachName}`}
            subtitle={isShared ? 'Your coach can see this photo' : 'Only you can see this photo'}
            leading={leading}
            value={isShared}
            onChange={onChange}
        />
    ) : (
        <ListRow
            title="Only you can see this photo"
            subtitle="With a coach, you can choose to share it"
            leading={leading}
        />
    );
};

/** A photo with its sharing switch, pose and date. `onChange(field, value)` reports `isShared`, `pose` or `date`. */
const PhotoFields = ({ photo, isShared, dateError, onChange, onImagePress }) => {
    const today = useSelector(selectToday);
    const ImageFrame = onImagePress ? Touchable : View;
    return (
        <>
            <ImageFrame onPress={onImagePress} style={styles.imageFrame}>
                <PhotoImage photo={photo} style={styles.image} />
            </ImageFrame>
            <Card isFlush>
                <SharingRow isShared={isShared} onChange={value => onChange('isShared', value)} />
            </Card>
            <FieldFrame label="Pose">
                <SegmentedControl
                    options={POSE_OPTIONS}
                    value={photo.pose}
                    onChange={pose => onChange('pose', pose)}
                />
            </FieldFrame>
            <DateTimeField
                label="Date"
                value={photo.date}
                maxDate={today}
                error={dateError}
                onChange={date => onChange('date', date)}
            />
        </>
    );
};

const styles = StyleSheet.create({
    imageFrame: { width: '76%', alignSelf: 'center' },
    image: { borderRadius: radii.card },
});

export default PhotoFields;

import { validateMessage } from '@matside/domain/chat';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import useLeaveGuard from '../../src/hooks/useLeaveGuard';
import useMediaPicker from '../../src/hooks/useMediaPicker';
import { useTypingReporter } from '../../src/hooks/useTyping';
import { queueMessage } from '../../src/store/chat/actions';
import { radii, spacing } from '../../src/theme';
import { getFirstName } from '../../src/utils/clientFormat';
import Card from '../Card';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import AttachedImage from './AttachedImage';
import MessageInput from './MessageInput';
import PhotoSourceSheet from './PhotoSourceSheet';
import SharedLogCard from './SharedLogCard';

const AttachmentPreview = ({ file, sharedLog, onRemove }) => {
    const removeButton = (
        <IconButton icon="close" label="Remove attachment" color="onSurfaceVariant" onPress={onRemove} />
    );
    return sharedLog ? (
        <SharedLogCard sharedLog={sharedLog} action={removeButton} />
    ) : (
        <Card isFlush>
            <ListRow
                title="Photo"
                subtitle="A note is optional"
                leading={<AttachedImage file={file} label="Attached photo" style={styles.thumbnail} />}
                action={removeButton}
            />
        </Card>
    );
};

const ThreadComposer = ({ thread, sharedLog, onSent }) => {
    const dispatch = useDispatch();
    const { pickImage } = useMediaPicker();
    const reportTyping = useTypingReporter(thread.id);
    const [attachment, setAttachment] = useState(sharedLog && { sharedLog });
    const [isChoosingPhoto, setIsChoosingPhoto] = useState(false);
    useLeaveGuard(Boolean(attachment?.file));

    const attachPhoto = async source => {
        const file = await pickImage({ source });
        if (file) {
            setAttachment({ file });
        }
    };

    const queueText = async text => {
        await dispatch(queueMessage(thread.id, { text, ...attachment }));
        setAttachment(null);
        onSent();
    };

    return (
        <>
            <MessageInput
                draftId={thread.id}
                label={`Message ${getFirstName(thread.partnerName)}`}
                validate={validateMessage}
                onSend={queueText}
                onChange={text => reportTyping(text !== '')}
                attachment={
                    attachment && <AttachmentPreview {...attachment} onRemove={() => setAttachment(null)} />
                }
                leading={
                    <IconButton
                        icon="image-outline"
                        label="Add a photo"
                        color="primary"
                        onPress={() => setIsChoosingPhoto(true)}
                        style={styles.photoButton}
                    />
                }
            />
            {isChoosingPhoto && (
                <PhotoSourceSheet onChoose={attachPhoto} onClose={() => setIsChoosingPhoto(false)} />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    thumbnail: { width: 44, height: 44, borderRadius: radii.thumbnail },
    photoButton: { marginLeft: -spacing.xs, marginRight: -spacing.xxs },
});

export default ThreadComposer;

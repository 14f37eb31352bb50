import { listCircuitLinks } from '@matside/domain/blockEditing';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../src/theme';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Row from '../Row';
import BlockCard from './BlockCard';
import SortableRow from './SortableRow';
import SortableList from './SortableList';

const CircuitHeading = ({ circuitId }) => (
    <Row isWrapping gap={6} style={styles.heading}>
        <AppIcon name="repeat" size={16} color="accent" />
        <AppText variant="overline" color="accent">{`Circuit ${circuitId}`}</AppText>
        <AppText variant="small" color="onSurfaceMuted" style={styles.headingDetail}>
            One set of each, in turn
        </AppText>
    </Row>
);

// Memoized, so that a keystroke in one block does not render the others.
const BlockRow = memo(({ startsCircuit, ...cardProps }) => {
    const { block, index, isLinkedToNext } = cardProps;
    return (
        <SortableRow
            rowKey={block.key}
            index={index}
            heading={startsCircuit && <CircuitHeading circuitId={block.circuitId} />}
            isJoinedToNext={isLinkedToNext}
            renderContent={handle => <BlockCard handle={handle} {...cardProps} />}
        />
    );
});

const BlockList = ({ blocks, openKey, actions, autoScroll }) => {
    const links = listCircuitLinks(blocks);
    return (
        <SortableList rowKeys={blocks.map(block => block.key)} autoScroll={autoScroll} onMove={actions.move}>
            {blocks.map((block, index) => (
                <BlockRow
                    key={block.key}
                    block={block}
                    index={index}
                    isLast={index === blocks.length - 1}
                    isOpen={block.key === openKey}
                    isLinkedToNext={links[index]}
                    startsCircuit={links[index] && !links[index - 1]}
                    actions={actions}
                />
            ))}
        </SortableList>
    );
};

const styles = StyleSheet.create({
    heading: { marginBottom: spacing.sm, paddingLeft: spacing.xs },
    headingDetail: { flexShrink: 1 },
});

export default BlockList;

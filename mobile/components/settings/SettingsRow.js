import IconTile from '../IconTile';
import ListRow from '../ListRow';

const SettingsRow = ({ icon, tone = 'primary', ...rowProps }) => (
    <ListRow
        leading={<IconTile icon={icon} tone={tone} size={34} />}
        titleColor={tone === 'danger' ? 'danger' : undefined}
        {...rowProps}
    />
);

export default SettingsRow;

import IconTile from '../IconTile';
import ListRow from '../ListRow';

export const SETTINGS_ICON_SIZE = 34;

const SettingsRow = ({ icon, tone = 'primary', ...rowProps }) => (
    <ListRow
        leading={<IconTile icon={icon} tone={tone} size={SETTINGS_ICON_SIZE} />}
        titleColor={tone === 'danger' ? 'danger' : undefined}
        {...rowProps}
    />
);

export default SettingsRow;

import AppText from '../AppText';
import StackHeader from '../StackHeader';

/** The header of a screen about one client, with the client's name under the title. */
const ClientScreenHeader = ({ clientName, ...headerProps }) => (
    <StackHeader
        subtitle={
            <AppText variant="small" color="onSurfaceMuted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                {clientName}
            </AppText>
        }
        {...headerProps}
    />
);

export default ClientScreenHeader;

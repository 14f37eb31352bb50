import { Children, Fragment } from 'react';
import Card from './Card';
import Divider from './Divider';

/** A card of rows with a divider between each two. */
const ListCard = ({ children, ...cardProps }) => (
    <Card isFlush {...cardProps}>
        {Children.toArray(children).map((child, index) => (
            <Fragment key={child.key}>
                {index > 0 && <Divider />}
                {child}
            </Fragment>
        ))}
    </Card>
);

export default ListCard;

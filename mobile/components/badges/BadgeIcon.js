const BadgeIcon = () => null;

export default BadgeIcon;

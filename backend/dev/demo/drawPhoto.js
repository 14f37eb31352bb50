// Draws the progress photos of the demo data: a person in a room, from the front, the side or the back.
import sharp from 'sharp';

const SKIN = '#DDA07C';
const SHADED_SKIN = '#C98E6B';
const HAIR = '#241B36';
const LEGGINGS = '#35305F';

const ROOM = `
    <rect width="150" height="200" fill="#F1E7DC"/>
    <rect x="6" y="20" width="30" height="52" rx="1.5" fill="#D3E5F8" stroke="#FFF" stroke-width="3"/>
    <path d="M21 20V72M6 46H36" stroke="#FFF" stroke-width="2"/>
    <rect y="162" width="150" height="38" fill="#DDBE9A"/><rect y="158" width="150" height="4" fill="#FBF7F2"/>
    <path d="M132 148C120 136 119 124 122 116C130 124 133 136 132 148C130 130 132 116 137 106C141 120 138 136 132 148
        C136 138 141 130 148 127C147 137 141 144 132 148" fill="#4C9A72"/>
    <path d="M123 147H141L138 167H126Z" fill="#C8704A"/>
    <path d="M38 176H112L122 193H28Z" fill="#A88CF5"/>
    <ellipse cx="75" cy="186" rx="20" ry="3" fill="#1B1040" opacity=".16"/>`;

// Half of a symmetrical body. `girth` widens the waist, hips and thighs, from 0 to about 3.
const drawHalfBody = (girth, topColor) => `
    <path d="M13 47C19 47 20.5 53 21.5 62L24.5 77C27 85 27.5 94 29 101C31.5 106 30.500 112 28 112C25.500 111 25 106 25.300 102
        C23 94 20 87 18.500 79L14 64Z" fill="${SKIN}" transform="rotate(${-girth} 16 50)"/>
    <path d="M5 160H12C11.500 168 9.500 174 9.500 179C12 182 13.500 186 10 186H5C3.500 184 4.800 181 4.800 178Z" fill="${SKIN}"/>
    <path d="M-1 34H4V42C7 46 12 46 15 47.500V60H-1Z" fill="${SKIN}"/>
    <path d="M-1 82H${11.5 + girth}C${15 + girth} 90 ${18 + girth} 97 ${17.5 + girth} 107C${17 + girth} 120 13.500 130 13 139
        C14.500 148 13 158 11.300 168H4.600C4 158 2.800 150 4 139C3.500 130 1.500 120 1 107H-1Z" fill="${LEGGINGS}"/>
    <path d="M-1 53C4 53 7 50 8 45L12 46.200C12 53 14 57 15.500 61C15 68 ${11 + girth} 73 ${11 + girth} 79
        C${11.2 + girth} 83 ${13 + girth} 86 ${14 + girth} 89Q6 91.500 -1 91Z" fill="${topColor}"/>`;

const drawSymmetricalBody = (girth, topColor, isBack) => `
    ${drawHalfBody(girth, topColor)}<g transform="scale(-1 1)">${drawHalfBody(girth, topColor)}</g>
    <circle cy="13.500" r="4.500" fill="${HAIR}"/><ellipse cy="27" rx="9.300" ry="11" fill="${HAIR}"/>
    ${isBack ? '' : `<path d="M-7.700 28C-5 27 -1 24.500 1 21.500C3 25 6 27 7.700 28C7.700 35 4 39.500 0 39.500S-7.700 35 -7.700 28Z" fill="${SKIN}"/>`}`;

const drawSideBody = (girth, topColor) => `
    <path d="M-6 160H2L0.500 178C4 182 13 183 13 186H-6.500C-7 183 -5 180 -5 177Z" fill="${SKIN}"/>
    <path d="M-4 33H3.500L3 44L6 50H-7Z" fill="${SKIN}"/>
    <path d="M-7 82H${8 + girth}C${10 + girth} 92 ${9 + girth} 100 ${9 + girth / 2} 110C8.500 122 6 132 5 140C3 150 2 160 1.300 168H-5.600
        C-7 158 -9.500 150 -5.500 139C-6 128 -9 118 -9 109C${-16 - girth} 103 ${-14 - girth} 91 -7 82Z" fill="${LEGGINGS}"/>
    <path d="M-5.500 45L3.500 46C7 52 13 58 12.500 63C12 67 ${8 + girth} 69 ${8 + girth} 74C${8 + girth * 1.5} 80 ${9 + girth * 1.5} 85 ${9.5 + girth} 90
        L${-11 - girth / 2} 88C-7 82 -6.500 76 -7.500 70C-10 60 -10 51 -5.500 45Z" fill="${topColor}"/>
    <path d="M-2 52L-3 77" stroke="${SHADED_SKIN}" stroke-width="8" stroke-linecap="round"/>
    <path d="M-3 77L1 100L1.500 108" stroke="${SHADED_SKIN}" stroke-width="5.500" stroke-linecap="round" fill="none"/>
    <path d="M-7 26C-7 15 9.500 15 9.500 26L11.300 31L9.500 32C9.500 36 9 38.500 6 38.500C2 38.500 -4 35 -7 26Z" fill="${SKIN}"/>
    <path d="M9.500 23C8 13 -9.500 13 -9.500 26C-9.500 30 -7 34 -4 35C-2 30 0 24 9.500 23Z" fill="${HAIR}"/>
    <circle cx="-6" cy="15" r="4.500" fill="${HAIR}"/>`;

/** Writes a JPEG of 900 × 1200 pixels. */
export const drawPhoto = (filePath, { pose, girth = 0, topColor = '#6D35F2' }) => {
    const body =
        pose === 'side'
            ? drawSideBody(girth, topColor)
            : drawSymmetricalBody(girth, topColor, pose === 'back');
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 150 200">
        ${ROOM}<g transform="translate(75 0)">${body}</g></svg>`;
    return sharp(Buffer.from(svg)).jpeg().toFile(filePath);
};

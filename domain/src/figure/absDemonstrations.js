import { BRIDGE_START, SUPINE, TABLETOP_LEG } from './basePoses.js';
import { aimArm, aimLeg, aimTorso, alternateSides, holdPose, passThrough } from './poses.js';

const TABLETOP = { ...SUPINE, nearLeg: TABLETOP_LEG, farLeg: TABLETOP_LEG };
const DEAD_BUG = { ...TABLETOP, nearArm: aimArm(-88, -90), farArm: aimArm(-88, -90) };
const STRETCHED = { ...SUPINE, nearArm: aimArm(-178, -181), nearLeg: aimLeg(1, 1, -55) };
const CURL_START = { ...SUPINE, nearArm: aimArm(-14, -18) };
const CURL = { ...SUPINE, torso: aimTorso(-174, -142, -122), nearArm: aimArm(-12, -14) };

export default {
    heelTap: {
        moveSeconds: 0.9,
        poses: alternateSides([TABLETOP, { ...TABLETOP, nearLeg: aimLeg(-42, 45, -25) }]),
    },
    deadBug: {
        moveSeconds: 1.2,
        poses: alternateSides([
            DEAD_BUG,
            holdPose({ ...DEAD_BUG, farArm: aimArm(-158, -160), nearLeg: aimLeg(-14, -12, -70) }, 0.3),
        ]),
    },
    crunch: { moveSeconds: 0.9, poses: [CURL_START, holdPose(CURL, 0.4)] },
    sitUp: {
        moveSeconds: 0.7,
        stillIndex: 2,
        poses: [
            holdPose(CURL_START, 0.2),
            passThrough(CURL),
            holdPose({ ...SUPINE, torso: aimTorso(-102, -80, -80), nearArm: aimArm(4, 0) }, 0.2),
            passThrough(CURL),
        ],
    },
    reverseCrunch: {
        rootJoint: 'shoulder',
        moveSeconds: 1,
        poses: [
            { ...BRIDGE_START, nearLeg: TABLETOP_LEG },
            holdPose(
                { ...BRIDGE_START, torso: aimTorso(-220, -192, -178, -176), nearLeg: aimLeg(-150, -45) },
                0.3,
            ),
        ],
    },
    legRaise: {
        moveSeconds: 1.4,
        poses: [
            { ...SUPINE, nearLeg: aimLeg(-8, -6) },
            { ...SUPINE, nearLeg: aimLeg(-84, -82) },
        ],
    },
    flutterKick: {
        moveSeconds: 0.34,
        poses: alternateSides([
            {
                ...SUPINE,
                torso: aimTorso(-178, -162, -140),
                nearArm: aimArm(25, 7, 1),
                nearLeg: aimLeg(-10, -8, -55),
                farLeg: aimLeg(-34, -32, -80),
            },
        ]),
    },
    hollowHold: {
        moveSeconds: 1,
        poses: [
            holdPose({ ...STRETCHED, nearArm: SUPINE.nearArm }, 0.3),
            holdPose(
                {
                    ...SUPINE,
                    torso: aimTorso(-172, -152, -132),
                    nearArm: aimArm(-6, -8),
                    nearLeg: aimLeg(-18, -17, -60),
                },
                4,
            ),
        ],
    },
    vUp: {
        moveSeconds: 0.95,
        poses: [
            holdPose(STRETCHED, 0.2),
            {
                ...SUPINE,
                torso: aimTorso(-136, -120, -108),
                nearArm: aimArm(-14, -16),
                nearLeg: aimLeg(-54, -52),
            },
        ],
    },
};

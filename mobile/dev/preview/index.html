<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Matside</title>
        <link rel="icon" href="data:," />
        <style>
            @font-face {
                font-family: Ionicons;
                src: url('/preview/icons/Ionicons.ttf');
            }
            @font-face {
                font-family: Roboto;
                font-weight: 100 900;
                src: url('/preview/fonts/roboto-latin-wght-normal.woff2');
            }
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
                overflow: hidden;
            }
            body {
                background: #dedce9;
            }
            /* Dragging with a mouse selects no text, as dragging with a finger does not. */
            @media (pointer: fine) {
                body {
                    user-select: none;
                }
            }
            #root {
                display: flex;
                max-width: 430px;
                margin: 0 auto;
            }
            /* A multiline input grows with its text, as on a phone. */
            textarea {
                field-sizing: content;
            }
            /* A switch's thumb keeps its thumbColor when on, as on a phone. */
            div:has(+ input[role='switch']) {
                background-color: #fff !important;
            }
            /* An inactive screen keeps its layout, as on a phone, where react-native-screens ignores `display`. */
            div[style*='display: none'] {
                display: flex !important;
                content-visibility: hidden;
            }
            * {
                scrollbar-width: none;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
        <script src="/dev/preview/index.bundle?platform=web&dev=true&lazy=false"></script>
    </body>
</html>

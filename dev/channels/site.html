<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Northline Furniture</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
        --paper: light-dark(#f7f3ec, #1d1a17);
        --wall: light-dark(#e9e0d2, #2c2722);
        --ink: light-dark(#2b241d, #f0e9df);
        --soft: light-dark(#64584b, #b9ad9e);
        --oak: #c08f57;
        --walnut: #86593a;
        --moss: #64785c;
      }
      * {
        box-sizing: border-box;
        margin: 0;
      }
      body {
        max-width: 68rem;
        margin: auto;
        padding: 0 1.25rem 6rem;
        background: var(--paper);
        color: var(--ink);
        font:
          1rem/1.5 system-ui,
          sans-serif;
      }
      header {
        display: flex;
        flex-wrap: wrap;
        gap: 0 2rem;
        align-items: baseline;
        justify-content: space-between;
        padding: 1.25rem 0;
      }
      strong,
      h1,
      h2 {
        font:
          1.35rem/1.3 Georgia,
          serif;
      }
      h1 {
        margin-bottom: 1rem;
        font-size: clamp(2rem, 5vw, 3.4rem);
        line-height: 1.1;
      }
      h2 {
        margin-top: 0.75rem;
      }
      p {
        color: var(--soft);
      }
      section {
        display: grid;
        grid-template-columns: repeat(auto-fit, minmax(min(17rem, 100%), 1fr));
        gap: 2rem;
        align-items: center;
        padding: 1.5rem 0;
      }
      svg {
        display: block;
        width: 100%;
        background: var(--wall);
      }
    </style>
  </head>
  <body>
    <header>
      <strong>Northline Furniture</strong>
      <p>Workshop and showroom, daily 10–20</p>
    </header>
    <main>
      <section>
        <div>
          <h1>Solid oak, made to fit your room</h1>
          <p>
            Every piece is built to your measurements and delivered in four weeks. Send us a photo
            or a plan in the chat, and we will quote today.
          </p>
        </div>
        <svg viewBox="0 0 400 260" role="img" aria-label="A dining table under a lamp">
          <path d="M199 0h2v50h-2zM168 80a32 32 0 0 1 64 0z" fill="var(--moss)" />
          <path
            d="M100 150h200v10H100zM114 160h10l-8 76h-6zM276 160h10l4 76h-6z"
            fill="var(--oak)"
          />
          <path
            d="M42 118h7l5 66h44v52h-6v-44H54l-4 44h-6l3-48zM358 118h-7l-5 66h-44v52h6v-44h38l4 44h6l-3-48z"
            fill="var(--walnut)"
          />
          <path d="M176 136h48a24 14 0 0 1-48 0z" fill="var(--moss)" />
        </svg>
      </section>
      <section>
        <article>
          <svg viewBox="0 0 300 180" aria-hidden="true">
            <path d="M50 70h200v10H50zM64 80h10l-8 70h-6zM226 80h10l4 70h-6z" fill="var(--oak)" />
          </svg>
          <h2>Ladoga table</h2>
          <p>Oak, 160 to 260 cm</p>
        </article>
        <article>
          <svg viewBox="0 0 300 180" aria-hidden="true">
            <path
              d="M60 60h58v70H60zM121 60h58v70h-58zM182 60h58v70h-58zM72 130h7v20h-7zM221 130h7v20h-7z"
              fill="var(--walnut)"
            />
            <path d="M106 86h3v18h-3zM130 86h3v18h-3zM191 86h3v18h-3z" fill="var(--oak)" />
          </svg>
          <h2>Onega sideboard</h2>
          <p>Walnut, two to five doors</p>
        </article>
        <article>
          <svg viewBox="0 0 300 180" aria-hidden="true">
            <g fill="var(--moss)">
              <rect x="112" y="40" width="76" height="62" rx="12" />
              <rect x="108" y="105" width="84" height="20" rx="7" />
            </g>
            <path d="M97 84h8v66h-8zM195 84h8v66h-8zM100 127h100v6H100z" fill="var(--oak)" />
          </svg>
          <h2>Valdai armchair</h2>
          <p>Oak and wool, twelve colours</p>
        </article>
      </section>
    </main>
    <script
      src="/widget.js"
      data-chat="{{chat}}"
      data-title="Northline Furniture"
      data-lang="{{language}}"
      async
    ></script>
  </body>
</html>

package lab

import app.offhook.telephony.controls.CallBoard
import app.offhook.telephony.controls.CallButton
import app.offhook.telephony.controls.CallCard
import app.offhook.telephony.controls.press
import app.offhook.telephony.engine.SipEngine
import app.offhook.telephony.engine.plainName

enum class Surface(val buttonsOf: (CallCard) -> List<CallButton>) {
    SHADE({ it.mainButtons + it.shadeToggles }),
    LOCK_SCREEN({ it.mainButtons + it.lockScreenToggles }),
}

/** Android's shade and lock screen without the drawing: the shipped decisions, over the real engine. */
class Shade(private val engine: SipEngine) {
    @Volatile private var board = CallBoard()
    private var speakerOn = false

    init {
        engine.addListener { board = board.after(it) }
    }

    /** One list for each call. */
    fun buttons(surface: Surface): List<List<String>> = board.cards(speakerOn).map { card ->
        surface.buttonsOf(card).map { it.plainName }
    }

    /** Returns the id of the call that had the button. */
    fun press(surface: Surface, button: CallButton): String {
        val card = board.cards(speakerOn).first { button in surface.buttonsOf(it) }
        engine.press(button, card.callId) { speakerOn = it }
        return card.callId
    }
}
